import type { ReactNode } from 'react';
import { Text } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';

export function TaskFootnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="footnote" color="textTertiary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}
