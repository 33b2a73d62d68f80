import type { TextCounter } from '@creator/contracts/platformRules';
import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';

const RING_SIZE = 20;
const RING_CENTER = RING_SIZE / 2;
const RING_PROPS = { cx: RING_CENTER, cy: RING_CENTER, r: 8, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;
const WARNING_RATIO = 0.9;

export function CharacterCounter({ count, limit }: TextCounter): ReactNode {
  const { colors } = useTheme();
  const isOverLimit = count > limit;
  const withinLimitColor = count / limit >= WARNING_RATIO ? colors.warning : colors.success;
  return (
    <Row accessible aria-label={`${count} of ${limit} characters`}>
      <Text
        variant="footnote"
        color={isOverLimit ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {`${count.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`}
      </Text>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING_PROPS} stroke={colors.separator} />
        {count > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={isOverLimit ? colors.danger : withinLimitColor}
            strokeDasharray={[Math.min(1, count / limit) * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
    </Row>
  );
}
