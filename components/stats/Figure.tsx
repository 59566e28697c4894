import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Two figures a row; one that is too wide for half a row takes a whole one. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-y-3">{children}</View>;
}

interface Props {
  label: string;
  value: string;
  testID?: string;
  /** A line beneath the value. */
  children?: ReactNode;
}

export function Figure({ label, value, testID, children }: Props) {
  return (
    <View accessible className="min-w-[50%] max-w-full pr-2">
      <Text kind="caption">{label}</Text>
      <Text kind="figure" testID={testID}>
        {value}
      </Text>
      {children}
    </View>
  );
}
