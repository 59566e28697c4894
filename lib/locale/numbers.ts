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

/** A length of time, rounded for reading: "45 s", "1 min 31 s", "12 min", "3 h 20 min", "120 h". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return `${formatNumber(seconds)} s`;
  if (seconds < 600 && seconds % 60 >= 1) {
    return `${formatNumber(Math.floor(seconds / 60))} min ${formatNumber(Math.floor(seconds % 60))} s`;
  }
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${formatNumber(minutes)} min`;
  if (minutes % 60 === 0 || minutes >= 6000) return `${formatNumber(minutes / 60)} h`;
  return `${formatNumber(Math.floor(minutes / 60))} h ${formatNumber(minutes % 60)} min`;
}

const percentFormatters: Intl.NumberFormat[] = [];

/** 0.25 is "25%", with at most `decimals` decimals. */
export function formatPercent(fraction: number, decimals = 0): string {
  const formatter = (percentFormatters[decimals] ??= new Intl.NumberFormat(undefined, {
    style: 'percent',
    maximumFractionDigits: decimals,
  }));
  // In binary, 43 / 40 − 1 falls just short of 7.5%, and would round down.
  return formatter.format(Number(fraction.toFixed(10)));
}
