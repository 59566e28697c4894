import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Mask, Path, Rect } from 'react-native-svg';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { cameraSource } from '@/lib/pose/camera-source';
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

/** Shows how large the body should be in the picture, and in which position. */
export function BodyOutline({ exercise, picture, box, detected }: Props) {
  const { parts, ...size } = EXERCISES[exercise].drawings.outline;
  const { left, top, width, height } = fitPicture(picture, box);
  const [side, setSide] = useState<1 | -1>(1);

  // Either way round counts, so the outline turns to suit the trainee.
  useEffect(() => {
    let shown = 1;
    return cameraSource.subscribe({
      onFrame(frame) {
        const seen = frame.aside ? 0 : headSide(frame);
        if (seen !== 0 && seen !== shown) setSide((shown = seen));
      },
    });
  }, []);

  const body = (stroke: string, growCm: number) =>
    parts.map(([d, thickness]) => (
      <Path key={d} d={d} stroke={stroke} strokeWidth={thickness + growCm} />
    ));

  // As a mask, a dim body on a slightly larger bright one leaves one edge around all the parts.
  const layer = (id: string, growCm: number, inside: string, fill: string) => (
    <>
      <Defs>
        <Mask id={id} maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            {body(colors.foreground, growCm)}
            {body(inside, 0)}
          </G>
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
      style={{ left, top, opacity: detected ? 0.6 : 1, transform: [{ scaleX: side }] }}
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
