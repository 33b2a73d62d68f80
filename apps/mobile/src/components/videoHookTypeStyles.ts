import type { VideoHookType } from '@creator/contracts/videoHookTypes';

/** The fills are the same in both themes. Text on them uses `textOnFill`. */
export const VIDEO_HOOK_TYPE_STYLES: Record<VideoHookType, { label: string; fill: string }> = {
  question: { label: 'Question', fill: '#7CC2FF' },
  contrarian: { label: 'Contrarian', fill: '#FFD43F' },
  stat: { label: 'Stat', fill: '#C9F05B' },
  story: { label: 'Story', fill: '#C4A9FF' },
  mistake: { label: 'Mistake', fill: '#FF9CC8' },
  list: { label: 'List', fill: '#DCCDB4' },
  howTo: { label: 'How-to', fill: '#6BE3DF' },
  resultFirst: { label: 'Result first', fill: '#FFA060' },
  challenge: { label: 'Challenge', fill: '#4CCB7C' },
};
