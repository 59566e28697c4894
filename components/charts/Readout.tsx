import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The value that was tapped in a chart. */
export function Readout({ value, detail }: { value: string; detail: string }) {
  return (
    <View accessible aria-live="polite">
      <Text tabular className="font-semibold">
        {value}
      </Text>
      <Text tabular kind="caption">
        {detail}
      </Text>
    </View>
  );
}
