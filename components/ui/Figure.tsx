import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

export type FigureProps = ViewProps & { label: string; value: string };

/** A number under its label. Children go beneath it. */
export function Figure({ label, value, testID, children, ...props }: FigureProps) {
  return (
    <View accessible {...props}>
      <Text kind="caption">{label}</Text>
      <Text kind="figure" tabular testID={testID}>
        {value}
      </Text>
      {children}
    </View>
  );
}
