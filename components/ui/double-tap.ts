import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than a double tap, and shorter than reading a new screen and choosing from it. */
const SHIELD_MS = 400;
/** How far a second tap strays from the first. The next button's centre is further. */
export const SHIELD_REACH = 36;

interface Spot {
  x: number;
  y: number;
}

/** Where a tap has just acted. For a moment, nothing there takes another. */
export const useShieldedSpot = create<Spot | null>(() => null);
let lifting: ReturnType<typeof setTimeout> | undefined;

/** A key or a screen reader presses with no position, which a browser gives as 0, 0. */
function spotOf(event?: GestureResponderEvent): Spot | null {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return x || y ? { x, y } : null;
}

export function shieldSpotOf(event: GestureResponderEvent) {
  useShieldedSpot.setState(spotOf(event), true);
  clearTimeout(lifting);
  lifting = setTimeout(() => useShieldedSpot.setState(null, true), SHIELD_MS);
}

export function isShielded(event: GestureResponderEvent): boolean {
  const [first, second] = [useShieldedSpot.getState(), spotOf(event)];
  if (!first || !second) return false;
  return Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y)) < SHIELD_REACH;
}
