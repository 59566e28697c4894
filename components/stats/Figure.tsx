import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';

const LARGE_TEXT = 1.2;

/** Two figures a row, or one with large text. */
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
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible className={fontScale > LARGE_TEXT ? 'w-full' : 'w-1/2 pr-2'}>
      <Text kind="caption">{label}</Text>
      <Text kind="figure" testID={testID}>
        {value}
      </Text>
      {children}
    </View>
  );
}
