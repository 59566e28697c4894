const ACCENTS = /[\u0300-\u036f]/g;
/** All but digits and the letters of the common scripts. */
const BETWEEN_WORDS = /[^a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g;

/** Lower-case words without accents or punctuation: "Push-Up (Knees)" is "push up knees". */
export const plainWords = (text: string): string =>
  text.normalize('NFKD').replace(ACCENTS, '').toLowerCase().replace(BETWEEN_WORDS, ' ').trim();
