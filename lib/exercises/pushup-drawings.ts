import type { Drawings } from './exercise';

export const pushupDrawings: Drawings = {
  outline: {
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
  headOnOutline: {
    width: 120,
    height: 110,
    parts: [
      ['M60 25v3', 24],
      ['M40 46H80', 15],
      ['M60 50V58', 28],
      ['M36 48L30 72L28 96M84 48L90 72L92 96', 11],
      ['M28 99H19M92 99H101', 7],
      ['M54 64L55 82M66 64L65 82', 6],
    ],
  },
  pictogram: { head: [104, 29], trunk: 'M86 38L54 52', limbs: 'M54 52L10 71V73M86 38L88 73H94' },
};
