import { getCalendars, Weekday } from 'expo-localization';

export const localeStartsOnSunday = (): boolean =>
  getCalendars()[0].firstWeekday === Weekday.SUNDAY;
