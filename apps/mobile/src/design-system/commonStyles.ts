import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from './layout.ts';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  screenMargins: { paddingHorizontal: SCREEN_MARGIN },
});
