import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A tab's content. In a browser, the keyboard would still reach the controls of a hidden tab. */
function TabScene({ children }: { children: ReactNode }) {
  const browserProps = { inert: !useIsFocused() };
  return (
    <View className="flex-1" {...browserProps}>
      {children}
    </View>
  );
}

/** A tab navigator's `screenLayout`. */
export const inTabScene = ({ children }: { children: ReactNode }) => (
  <TabScene>{children}</TabScene>
);
