import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A message in place of a screen's content, with what to do next beneath it. */
export function Notice({ message, children }: { message: string; children?: ReactNode }) {
  return (
    <View className="w-full max-w-md grow justify-center gap-4 self-center py-8">
      <Text className="text-center text-subtle">{message}</Text>
      {children}
    </View>
  );
}
