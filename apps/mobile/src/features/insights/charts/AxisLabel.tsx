import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';

export function AxisLabel(textProps: TextProps): ReactNode {
  return (
    <Text
      variant="caption"
      color="textTertiary"
      numberOfLines={1}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
