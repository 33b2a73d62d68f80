import { PLATFORM_RULES } from '@creator/contracts/platformRules';
import { PLATFORM_FEED_NAMES, type Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { PlatformAvatar } from '../PlatformAvatar.tsx';

export function PlatformHeading({ platform }: { platform: Platform }): ReactNode {
  return (
    <Row gap={spacing.md} style={commonStyles.fill}>
      <PlatformAvatar platform={platform} />
      <Text variant="headline" style={commonStyles.shrink}>
        {PLATFORM_FEED_NAMES[platform]}
        {PLATFORM_RULES[platform].maxTitleLength !== null && (
          <Text variant="callout" color="textTertiary">
            {' title'}
          </Text>
        )}
      </Text>
    </Row>
  );
}
