import { StyleSheet, View } from 'react-native';
import { SHIELD_REACH, useShieldedSpot } from './double-tap';

// A browser would take the focus from a field that the first tap has just opened.
const browserProps = { onMouseDown: (event: Event) => event.preventDefault() };

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * SHIELD_REACH, height: 2 * SHIELD_REACH },
});

/**
 * An unseen patch that takes a double tap's second half, whatever has come to lie under the
 * finger: a tab, a field or a chart. It goes last in each window, the app's and a dialog's.
 */
export function TapShield() {
  const spot = useShieldedSpot();
  if (!spot) return null;
  return (
    <View style={styles.window}>
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, { left: spot.x - SHIELD_REACH, top: spot.y - SHIELD_REACH }]}
        {...browserProps}
      />
    </View>
  );
}
