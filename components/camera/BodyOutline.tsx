import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Mask, Path, Rect } from 'react-native-svg';
import { EXERCISES } from '@/lib/exercises';
import type { Outline } from '@/lib/exercises/exercise';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { cameraSource } from '@/lib/pose/camera-source';
import type { Landmark, PoseFrame } from '@/lib/pose/frame';
import { colors } from '@/lib/theme/colors';
import { fitPicture, headSide, type Size } from './skeleton-paths';

/** A light edge inside a dark one, so that one of them shows against any room. */
const EDGE_CM = 3;
const SHADOW_CM = 6;

interface Props {
  exercise: ExerciseId;
  picture: Size;
  box: Size;
  detected: boolean;
}

type PartsProps = { outline: Outline; stroke: string; growCm?: number };

export function OutlineParts({ outline, stroke, growCm = 0 }: PartsProps) {
  return (
    <G fill="none" stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
      {outline.parts.map(([d, thickness]) => (
        <Path key={d} d={d} strokeWidth={thickness + growCm} />
      ))}
    </G>
  );
}

type Facing = 1 | -1 | 'headOn';

/** Which way a body on the floor lies in the picture, or null for any other body. */
function facingIn(frame: PoseFrame): Facing | null {
  const { landmarks } = frame;
  if (!landmarks || frame.secondary) return null;
  const { leftShoulder, rightShoulder, leftHip } = landmarks;
  const lengthTo = ({ x, y }: Landmark) => Math.hypot(x - leftShoulder.x, y - leftShoulder.y);
  // Only a torso that points at the camera looks shorter than it is wide.
  return lengthTo(leftHip) < lengthTo(rightShoulder) ? 'headOn' : headSide(frame) || null;
}

/** Shows how large the body should be in the picture, and in which position. */
export function BodyOutline({ exercise, picture, box, detected }: Props) {
  const { left, top, width, height } = fitPicture(picture, box);
  const [facing, setFacing] = useState<Facing>(1);
  const { drawings } = EXERCISES[exercise];
  const outline = (facing === 'headOn' && drawings.headOnOutline) || drawings.outline;
  const size = { width: outline.width, height: outline.height };

  // Every way round counts, so the outline turns to suit the trainee.
  useEffect(() => {
    let shown: Facing = 1;
    return cameraSource.subscribe({
      onFrame(frame) {
        const seen = facingIn(frame);
        if (seen !== null && seen !== shown) setFacing((shown = seen));
      },
    });
  }, []);

  // As a mask, a dim body on a slightly larger bright one leaves one edge around all the parts.
  const layer = (id: string, growCm: number, inside: string, fill: string) => (
    <>
      <Defs>
        <Mask id={id} maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
          <OutlineParts outline={outline} stroke={colors.foreground} growCm={growCm} />
          <OutlineParts outline={outline} stroke={inside} />
        </Mask>
      </Defs>
      <Rect {...size} mask={`url(#${id})`} fill={fill} />
    </>
  );

  return (
    <View
      testID="body-outline"
      aria-hidden
      className="absolute"
      style={{
        left,
        top,
        opacity: detected ? 0.6 : 1,
        transform: [{ scaleX: facing === -1 ? -1 : 1 }],
      }}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${size.width} ${size.height}`}>
        {layer('outline-shadow', SHADOW_CM, colors.muted, colors.background)}
        {layer(
          'outline-edge',
          EDGE_CM,
          colors.background,
          detected ? colors.success : colors.lilac,
        )}
      </Svg>
    </View>
  );
}
