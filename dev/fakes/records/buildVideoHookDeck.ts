import type { VideoHook } from '../../../apps/mobile/src/domain/videoHook.ts';
import type { VoiceSignal } from '../../../apps/mobile/src/domain/voiceSignal.ts';
import { buildVideoHook } from './buildScript.ts';

export const SAMPLE_VIDEO_HOOKS: Pick<VideoHook, 'type' | 'text'>[] = [
  { type: 'resultFirst', text: 'She added 20 lb by doing less.' },
  { type: 'list', text: '3 sets to do before you go heavy.' },
  { type: 'story', text: 'I lost six years to a yoga mat.' },
  { type: 'contrarian', text: 'Stop stretching before you lift.' },
  { type: 'question', text: 'Why does your first set feel so heavy?' },
  { type: 'mistake', text: 'Your warm-up is costing you reps.' },
  { type: 'stat', text: '[your number] reps. That’s my whole warm-up.' },
  { type: 'howTo', text: 'How to warm up in four minutes.' },
  { type: 'challenge', text: 'Skip the mat for one week.' },
];

/** Nine video hooks. The first ones have `states`, and the rest are new. */
export function buildVideoHookDeck(states: VideoHook['state'][] = []): VideoHook[] {
  return SAMPLE_VIDEO_HOOKS.map((videoHook, index) => buildVideoHook({ ...videoHook, state: states[index] ?? 'new' }));
}

export function buildVoiceSignal(overrides: Partial<VoiceSignal> = {}): VoiceSignal {
  return {
    id: crypto.randomUUID(),
    kind: 'keep',
    createdAt: '2027-01-20T07:50:00.000Z',
    ideaId: crypto.randomUUID(),
    targetId: crypto.randomUUID(),
    videoHookType: 'contrarian',
    tone: null,
    ...overrides,
  };
}
