// In a browser, expo-localization passes on Intl's number, in which 1 is Monday and not Sunday.
const INTL_SUNDAY = 7;

/** Firefox has no week information. */
type Locale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function localeStartsOnSunday(): boolean {
  const locale: Locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return locale.getWeekInfo?.().firstDay === INTL_SUNDAY;
}
