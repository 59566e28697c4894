import { useIsFocused, type Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';

function StackScene({ children }: { children: ReactNode }) {
  const covered = !useIsFocused();
  return <View className={classes('flex-1', covered && 'invisible')}>{children}</View>;
}

/**
 * In a browser the stack takes a covered screen out of the layout, where a list measures its rows
 * as empty and loses its place. Under a transparent screen it keeps its size, so it is hidden here.
 */
export const stackSetup: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <StackScene>{children}</StackScene>,
};
