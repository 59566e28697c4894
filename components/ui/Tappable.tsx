// eslint-disable-next-line no-restricted-imports
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { isShielded, shieldSpotOf } from './double-tap';

export type TappableProps = PressableProps & {
  /** Every tap counts, however fast they come: for +1, a stepper, or a choice that stays put. */
  repeatable?: boolean;
};

/** The app's `Pressable`. A double tap on it acts once. */
export function Tappable({ repeatable, onPress, ...props }: TappableProps) {
  function press(event: GestureResponderEvent) {
    // A busy phone can aim the second tap before `TapShield` has been drawn.
    if (isShielded(event)) return;
    if (!repeatable) shieldSpotOf(event);
    onPress?.(event);
  }
  return <Pressable {...props} onPress={press} />;
}
