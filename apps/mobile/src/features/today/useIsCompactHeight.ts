import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 840;

/** Whether Today needs its smaller sizes to show the streak, the card and the record dot without scrolling. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
