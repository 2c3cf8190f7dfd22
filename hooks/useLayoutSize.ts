import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns the window's size divided by the font scale: large text needs a small phone's layout. */
export function useLayoutSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}

/** True where two blocks of text no longer fit side by side. */
export function useIsNarrow(): boolean {
  return useLayoutSize().width < MIN_REGULAR_WIDTH;
}
