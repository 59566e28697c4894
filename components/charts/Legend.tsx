import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/components/ui/Text';

export const KEY_WIDTH = 20;
export const KEY_HEIGHT = 14;

export function Legend({ keys }: { keys: { label: string; mark: ReactNode }[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map(({ label, mark }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Svg width={KEY_WIDTH} height={KEY_HEIGHT}>
            {mark}
          </Svg>
          <Text kind="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
