import { useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 300;

/** The window's size as text sees it: large text leaves less room. Where it `isCramped`, put parts under one another. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale, isCramped: width / fontScale < CRAMPED_BELOW };
}
