import type { ReactNode } from 'react';
import { Icon } from '../design-system/Icon.tsx';
import { spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import type { StatusStyle } from './postStatusStyles.ts';

export function StatusLabel({ label, icon, color }: StatusStyle): ReactNode {
  return (
    <Row gap={spacing.xs}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="footnote" color={color} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}
