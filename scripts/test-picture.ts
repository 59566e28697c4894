import { TEST_PICTURE } from '@/lib/diagnostics/test-picture';
import { createFigure } from './figure/figure';

/** The figure on which the Diagnostics page tries the models. */
export const testFigure = createFigure({
  exercise: 'pushup',
  moves: [{ holdSec: 1 }],
  ...TEST_PICTURE,
});
