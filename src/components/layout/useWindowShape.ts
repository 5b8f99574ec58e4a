import { useWindowDimensions } from 'react-native';

/** Below this height a screen trims itself to keep its main action in view. */
const SHORT_BELOW = 640;

/** The window's shape. Layout follows this and never the device's orientation, which tablets ignore. */
export function useWindowShape(): { landscape: boolean; short: boolean } {
  const { width, height } = useWindowDimensions();
  return { landscape: width > height, short: height < SHORT_BELOW };
}
