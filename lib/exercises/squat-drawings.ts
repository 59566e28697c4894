import type { Drawings } from './exercise';

export const squatDrawings: Drawings = {
  outline: {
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
  pictogram: { head: [69, 10], trunk: 'M61 27L44 50', limbs: 'M44 51L72 52L60 74H69M61 27L94 29' },
};
