import { View, type ViewProps } from 'react-native';
import { classes } from './classes';
import { Text } from './Text';

export function Card({ title, className, children, ...props }: ViewProps & { title?: string }) {
  return (
    <View
      className={classes('gap-3 rounded-lg border border-border bg-card p-4', className)}
      {...props}
    >
      {title !== undefined && (
        <Text kind="title" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
