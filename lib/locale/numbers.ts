const formatters: Intl.NumberFormat[] = [];

/** A number in the device's locale, with exactly `decimals` decimals. */
export function formatNumber(value: number, decimals = 0): string {
  const formatter = (formatters[decimals] ??= new Intl.NumberFormat(undefined, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }));
  return formatter.format(value);
}

/** "1 rep", "1,200 reps". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** mm:ss, as on a stopwatch: an hour is 60:00. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${twoDigits(Math.floor(whole / 60))}:${twoDigits(whole % 60)}`;
}
