import type { ClipRange, RemovalReason } from '@creator/video-editing';
import type { ColorName } from '../../../design-system/colors.ts';

export const REMOVAL_STYLES: Record<RemovalReason, { label: string; noun: string; color: ColorName }> = {
  pause: { label: 'Pause', noun: 'pause', color: 'cutPause' },
  filler: { label: 'Filler', noun: 'filler', color: 'cutFiller' },
  retake: { label: 'Retake', noun: 'retake', color: 'cutRetake' },
  manual: { label: 'Word', noun: 'word', color: 'danger' },
};

/** To a tenth of a second below ten seconds, such as "1.5s", "3s" or "24s". */
export function formatSeconds(durationMs: number): string {
  return `${Number((durationMs / 1000).toFixed(durationMs < 10_000 ? 1 : 0))}s`;
}

/** Such as "Restore pause" or "Cut filler". */
export function formatToggleLabel({ reason, isRestored }: ClipRange): string {
  return `${isRestored ? 'Cut' : 'Restore'} ${REMOVAL_STYLES[reason].noun}`;
}
