import { useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 300;
const SHORT_BELOW = 700;

/** The window as text sees it: large text leaves less room. Where it `isCramped`, put parts under one another. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, isCramped: width / fontScale < CRAMPED_BELOW, isShort: height / fontScale < SHORT_BELOW };
}
