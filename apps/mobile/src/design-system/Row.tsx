import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './layout.ts';

type RowProps = ViewProps & { gap?: number; align?: ViewStyle['alignItems']; justify?: ViewStyle['justifyContent'] };

export function Row({ gap = spacing.sm, align = 'center', justify, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View style={[{ flexDirection: 'row', gap, alignItems: align, justifyContent: justify }, style]} {...viewProps} />
  );
}
