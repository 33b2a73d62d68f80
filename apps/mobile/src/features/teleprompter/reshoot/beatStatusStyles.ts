import type { BeatCoverage, BeatStatus } from '@creator/video-editing';
import type { ColorName } from '../../../design-system/colors.ts';
import { describeNumberMismatch } from '../../../domain/beatCoverage.ts';

export type BeatStatusStyle = { text: string; color: ColorName };

const BEAT_STATUS_STYLES: Record<BeatStatus, BeatStatusStyle> = {
  spoken: { text: 'On script', color: 'success' },
  reworded: { text: 'Off script', color: 'textSecondary' },
  partial: { text: 'Unfinished', color: 'warning' },
  missing: { text: 'Not in this take', color: 'warning' },
  wordless: { text: 'Nothing to say', color: 'textTertiary' },
};

export function getBeatStatusStyle(
  { beatStatuses, numberMismatches }: BeatCoverage,
  beatIndex: number,
): BeatStatusStyle {
  const mismatch = numberMismatches.find((candidate) => candidate.beatIndex === beatIndex);
  if (mismatch) return { text: describeNumberMismatch(mismatch), color: 'warning' };
  return BEAT_STATUS_STYLES[beatStatuses[beatIndex] ?? 'missing'];
}
