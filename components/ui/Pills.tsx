import { View } from 'react-native';
import { classes } from './classes';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** On one shared track, to stand apart from a row of pills beside it. */
  joined?: boolean;
}

/** One choice out of a few. */
export function Pills<Value>({ label, options, value, onChange, joined }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes('flex-row flex-wrap', joined ? 'rounded-lg bg-track' : 'gap-2')}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            repeatable
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={classes(
              'min-h-11 min-w-11 grow items-center justify-center rounded-full px-3 active:opacity-70',
              chosen ? 'bg-action' : 'bg-track',
              joined && 'min-w-[19%] rounded-lg px-1',
            )}
          >
            <Text className={classes('text-sm font-semibold', !chosen && 'text-subtle')}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
