import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 840;

/** Whether a short display or large text makes a screen use its smaller sizes, to keep its main action in view. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
