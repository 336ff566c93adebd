import { useWindowDimensions } from 'react-native';

const LOW_WINDOW_HEIGHT = 500;

/** True on a phone in landscape. */
export function useIsLowWindow(): boolean {
  return useWindowDimensions().height < LOW_WINDOW_HEIGHT;
}
