import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from './classes';

interface Props {
  children: ReactNode;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  className?: string;
}

/** A screen's scrolling column, clear of notches and of the keyboard. */
export function Page({ children, inTabs, className }: Props) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-background"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{
        flexGrow: 1,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: inTabs ? 0 : bottom,
      }}
    >
      <View className={classes('w-full max-w-3xl grow gap-4 self-center p-4', className)}>
        {children}
      </View>
    </ScrollView>
  );
}
