import type { ReactNode } from 'react';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';

export function SectionHeading({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <Row align="baseline">
      <Text role="heading" variant="title2" style={commonStyles.fill}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {caption}
        </Text>
      )}
    </Row>
  );
}
