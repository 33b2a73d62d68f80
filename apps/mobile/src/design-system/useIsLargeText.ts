import { useWindowDimensions } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from './typography.ts';

/** Whether Dynamic Type is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > CONTROL_MAX_FONT_SCALE;
}
