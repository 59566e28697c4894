import { DarkTheme } from 'expo-router';
import { colors } from './colors';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.foreground,
    border: colors.border,
    notification: colors.amber,
  },
};
