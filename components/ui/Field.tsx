import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/lib/theme/colors';
import { classes } from './classes';
import { Text } from './Text';

type Props = TextInputProps & { label: string; error?: string; hint?: string };

export function Field({ label, error, hint, className, ...props }: Props) {
  return (
    <View className="gap-1">
      <Text kind="caption">{label}</Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.subtle}
        className={classes(
          'min-h-12 rounded-lg border bg-background px-3 py-2 text-base text-foreground',
          error ? 'border-danger' : 'border-border',
          className,
        )}
        {...props}
      />
      {error ? (
        <Text role="alert" className="text-sm text-danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text kind="caption">{hint}</Text>
      )}
    </View>
  );
}
