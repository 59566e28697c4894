import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/** The root stack's props. Each screen draws its own title bar. */
export const stackSetup: ComponentProps<typeof Stack> = { screenOptions: { headerShown: false } };
