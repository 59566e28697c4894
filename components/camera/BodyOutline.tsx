import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Mask, Path, Rect } from 'react-native-svg';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { cameraSource } from '@/lib/pose/camera-source';
import { colors } from '@/lib/theme/colors';
import { fitPicture, headSide, type Size } from './skeleton-paths';

interface Silhouette extends Size {
  /** Each part of the body is a line with round ends. */
  parts: readonly (readonly [path: string, thickness: number])[];
}

/** The start positions, in centimetres, with a margin around them. */
const SILHOUETTES: Record<ExerciseId, Silhouette> = {
  pushup: {
    width: 220,
    height: 110,
    parts: [
      ['M185 27h.1', 23],
      ['M165 35L180 29', 10],
      ['M155 40L108 56', 25],
      ['M106 57L67 70', 19],
      ['M67 70L28 83', 13],
      ['M26 84L29 97', 9],
      ['M158 40V95', 11],
      ['M158 97H171', 7],
    ],
  },
  squat: {
    width: 110,
    height: 210,
    parts: [
      ['M55 27v3', 21],
      ['M55 36V50', 10],
      ['M40 53H70', 13],
      ['M55 62V100', 31],
      ['M38 54L30 83L27 112M72 54L80 83L83 112', 9],
      ['M47 106L42 148M63 106L68 148', 16],
      ['M42 148L40 188M68 148L70 188', 11],
      ['M40 192H33M70 192H77', 7],
    ],
  },
};

const EDGE_CM = 2;

interface Props {
  exercise: ExerciseId;
  picture: Size;
  box: Size;
  detected: boolean;
}

/** Shows how large the body should be in the picture, and in which position. */
export function BodyOutline({ exercise, picture, box, detected }: Props) {
  const { parts, ...size } = SILHOUETTES[exercise];
  const { left, top, width, height } = fitPicture(picture, box);
  const [side, setSide] = useState<1 | -1>(1);

  // Either way round counts, so the outline turns to suit the trainee.
  useEffect(() => {
    let shown = 1;
    return cameraSource.subscribe({
      onFrame(frame) {
        const seen = headSide(frame);
        if (seen !== 0 && seen !== shown) setSide((shown = seen));
      },
    });
  }, []);

  // As a mask, a dim body on a slightly larger bright one leaves one edge around all the parts.
  const body = (stroke: string, growCm: number) =>
    parts.map(([d, thickness]) => (
      <Path key={d} d={d} stroke={stroke} strokeWidth={thickness + growCm} />
    ));

  return (
    <View
      testID="body-outline"
      aria-hidden
      className="absolute"
      style={{ left, top, transform: [{ scaleX: side }] }}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${size.width} ${size.height}`}>
        <Defs>
          <Mask id="outline" maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              {body(colors.foreground, EDGE_CM)}
              {body(colors.muted, 0)}
            </G>
          </Mask>
        </Defs>
        <Rect
          {...size}
          mask="url(#outline)"
          fill={detected ? colors.success : colors.accent}
          opacity={detected ? 0.4 : 1}
        />
      </Svg>
    </View>
  );
}
