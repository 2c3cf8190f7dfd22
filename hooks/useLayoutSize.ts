import { useWindowDimensions } from 'react-native';

/** Returns the window's size divided by the font scale: large text needs a small phone's layout. */
export function useLayoutSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
