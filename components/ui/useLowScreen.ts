import { useWindowDimensions } from 'react-native';

const LOW_BELOW = 500;

/** True on a phone that is on its side. */
export function useLowScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < LOW_BELOW;
}
