import type { ReactNode } from 'react';
import { Text } from '../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { useCurrentTime } from '../device/system/useCurrentTime.ts';
import { countRemainingGenerations } from '../domain/countRemainingGenerations.ts';
import { useAppState } from '../store/useAppState.ts';

const LOW_REMAINING_COUNT = 10;

/** States what an action costs, and how many generations are left once they are few. */
export function GenerationCostNote({ text }: { text: string }): ReactNode {
  const now = useCurrentTime();
  const remainingCount = useAppState((state) => countRemainingGenerations(state.account, now));
  const isLow = remainingCount !== null && remainingCount <= LOW_REMAINING_COUNT;
  return (
    <Text variant="footnote" color="textTertiary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
      {isLow ? `${text} · ${remainingCount} left` : text}
    </Text>
  );
}
