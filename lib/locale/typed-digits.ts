/** Number pads in Arabic, Persian and East Asian locales type digits of their own. */
const LOCAL_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** A number as it was typed, without the spaces around it and with ASCII digits. */
export const plainDigits = (typed: string): string =>
  typed.trim().replace(LOCAL_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
