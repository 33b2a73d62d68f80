import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';

export function Separator({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ height: StyleSheet.hairlineWidth, marginHorizontal: inset, backgroundColor: colors.separator }} />
  );
}
