import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function Figure({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <View accessible>
      <Text kind="caption">{label}</Text>
      <Text kind="figure" tabular testID={testID}>
        {value}
      </Text>
    </View>
  );
}
