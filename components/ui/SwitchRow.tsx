import * as Switch from '@rn-primitives/switch';
import { View } from 'react-native';
import { classes } from './classes';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  hint: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ label, hint, on, onChange }: Props) {
  return (
    <Switch.Root
      asChild
      aria-label={label}
      accessibilityHint={hint}
      checked={on}
      onCheckedChange={onChange}
    >
      <Tappable className="min-h-12 flex-row items-center gap-4 active:opacity-70">
        <View className="flex-1">
          <Text>{label}</Text>
          <Text kind="caption">{hint}</Text>
        </View>
        <View
          className={classes(
            'h-[30px] w-[50px] justify-center rounded-full px-[3px]',
            on ? 'items-end bg-action' : 'items-start bg-border',
          )}
        >
          <View className="h-[24px] w-[24px] rounded-full bg-foreground" />
        </View>
      </Tappable>
    </Switch.Root>
  );
}
