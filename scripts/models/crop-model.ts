import { PIXEL_CAPACITY } from '@/lib/pose/tracker/models';
import { GraphBuilder, type OperatorName } from './graph-builder';

/**
 * A model that samples a rotated square from a frame, nearest pixel first. Worklets are interpreted,
 * so the same loop in TypeScript would cost about as much as the pose model.
 * `lib/pose/tracker/sampler.ts` fills its inputs, in the order in which they are declared here.
 */
export function buildCropModel(side: number): Uint8Array {
  const graph = new GraphBuilder();
  const grid = [side, side];
  const perPixel = (name: OperatorName, ...operands: number[]) =>
    graph.apply(name, operands, { shape: grid });

  const declareAxis = () => {
    const columns = graph.input([1, side]);
    const rows = graph.input([side, 1]);
    const oneMinusExtent = graph.input([1]);
    const position = perPixel('floor', perPixel('add', columns, rows));
    // p × (p + 1 − extent) is 1 or more exactly when the whole number p is outside the frame.
    const outside = perPixel('multiply', position, perPixel('add', position, oneMinusExtent));
    return { position, outside };
  };

  const pixels = graph.input([PIXEL_CAPACITY, 4], 'uint8');
  const x = declareAxis();
  const y = declareAxis();
  const stride = graph.input([1]);
  const colourMatrix = graph.input([3, 4]);
  const bias = graph.input([3]);

  const blackPixel = graph.constant(PIXEL_CAPACITY - 1);
  const inFrame = perPixel('add', perPixel('multiply', y.position, stride), x.position);
  const outOfFrame = perPixel('multiply', perPixel('maximum', x.outside, y.outside), blackPixel);
  const offset = perPixel('minimum', perPixel('maximum', inFrame, outOfFrame), blackPixel);
  const index = graph.apply('cast', [offset], { shape: grid, type: 'int32' });
  const bytes = graph.apply('gather', [pixels, index], { shape: [...grid, 4], type: 'uint8' });
  const channels = graph.apply('cast', [bytes], { shape: [...grid, 4] });
  return graph.finish(
    graph.apply('fullyConnected', [channels, colourMatrix, bias], {
      shape: [side * side, 3],
      clamp: true,
    }),
  );
}
