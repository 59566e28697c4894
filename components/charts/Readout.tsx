import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  value: string;
  /** The day or week that the value belongs to. */
  when?: string;
  detail?: string;
}

/** The value that was tapped in a chart. */
export function Readout({ value, when, detail }: Props) {
  return (
    <View accessible aria-live="polite">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text tabular className="font-semibold">
          {value}
        </Text>
        {when !== undefined && <Text className="text-sm">{when}</Text>}
      </View>
      {detail !== undefined && (
        <Text tabular kind="caption">
          {detail}
        </Text>
      )}
    </View>
  );
}
