import { median } from 'simple-statistics';
import type { Landmark, Landmarks, PoseFrame } from '@/lib/pose/frame';
import { radians } from '@/scripts/figure/vector';
import type { Pose } from '@/testing/puppet';

export const FILM_FPS = 15;
const WIDTH = 640;
const HEIGHT = 480;
const FOCAL_PX = 480;

/** A level pinhole camera that looks at the median place of the hips. */
export interface Camera {
  /** About the vertical, from the z axis. */
  yawDeg: number;
  heightM: number;
  distanceM: number;
}

const hipsOf = ({ leftHip, rightHip }: Pose) =>
  leftHip.map((value, axis) => (value + rightHip[axis]) / 2);

/** What a faultless tracker would report. Like the real one, it needs the head in the picture. */
export function film(poses: (Pose | null)[], { yawDeg, heightM, distanceM }: Camera): PoseFrame[] {
  const hips = poses.filter((body) => body !== null).map(hipsOf);
  const [centreX, , centreZ] = [0, 1, 2].map((axis) => median(hips.map((point) => point[axis])));
  const [cos, sin] = [Math.cos(radians(yawDeg)), Math.sin(radians(yawDeg))];
  const fromCamera = ([x, y, z]: number[]) => ({
    x: (x - centreX) * cos - (z - centreZ) * sin,
    y: heightM - y,
    z: distanceM - (x - centreX) * sin - (z - centreZ) * cos,
  });

  function landmarksOf(body: Pose): Landmarks | null {
    const origin = fromCamera(hipsOf(body));
    const landmarkOf = (point: number[]): Landmark => {
      const at = fromCamera(point);
      const x = WIDTH / 2 + (FOCAL_PX * at.x) / at.z;
      const y = HEIGHT / 2 + (FOCAL_PX * at.y) / at.z;
      const inside = at.z > 0 && x >= 0 && x < WIDTH && y >= 0 && y < HEIGHT;
      const confidence = inside ? 0.99 : 0.05;
      const world = { x: at.x - origin.x, y: at.y - origin.y, z: at.z - origin.z };
      return { x, y, confidence, visibility: confidence, world };
    };
    const landmarks = Object.fromEntries(
      Object.entries(body).map(([joint, point]) => [joint, landmarkOf(point)]),
    ) as Landmarks;
    return landmarks.nose.confidence > 0.5 ? landmarks : null;
  }

  return poses.map((body, index) => ({
    timestampMs: (1000 * index) / FILM_FPS,
    width: WIDTH,
    height: HEIGHT,
    landmarks: body && landmarksOf(body),
  }));
}
