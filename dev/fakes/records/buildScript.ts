import type { Idea } from '../../../apps/mobile/src/domain/idea.ts';
import type { Script, ScriptVersion } from '../../../apps/mobile/src/domain/script.ts';
import type { VideoHook } from '../../../apps/mobile/src/domain/videoHook.ts';
import { buildIdea } from './buildIdea.ts';

/** The script that the preview's sample take speaks. */
export const SAMPLE_BEATS = [
  { cueText: 'Straight to lens', spokenText: 'Stop stretching before you lift.', overlayText: 'Stop stretching' },
  {
    cueText: 'Hold a toe touch',
    spokenText: 'Long holds tell your muscles to relax, right before you need them most.',
    overlayText: 'Relaxed isn’t ready',
  },
  {
    cueText: 'Load the bar',
    spokenText: 'Do three ramp-up sets. Empty bar for ten, half for five, heavy for two.',
    overlayText: '10, 5, 2',
  },
  {
    cueText: 'Hit your top set',
    spokenText: 'Your first work set will feel like your third. It takes four minutes.',
    overlayText: '4 minutes',
  },
  { cueText: 'Point at the lens', spokenText: 'Save this for leg day.', overlayText: '' },
];

export function buildVideoHook(overrides: Partial<VideoHook> = {}): VideoHook {
  return {
    id: crypto.randomUUID(),
    deckId: '00000000-0000-4000-8000-000000000003',
    type: 'contrarian',
    text: 'Stop stretching before you lift.',
    state: 'kept',
    ...overrides,
  };
}

export function buildScriptVersion(overrides: Partial<ScriptVersion> = {}): ScriptVersion {
  return {
    id: crypto.randomUUID(),
    createdAt: '2027-01-20T08:00:00.000Z',
    origin: 'generated',
    tone: 'teacher',
    lengthSeconds: 30,
    beats: SAMPLE_BEATS.map((beat) => ({ id: crypto.randomUUID(), ...beat })),
    ...overrides,
  };
}

export function buildScript(overrides: Partial<Script> = {}): Script {
  return {
    id: crypto.randomUUID(),
    videoHookId: null,
    selectedTakeId: null,
    currentVersion: buildScriptVersion(),
    previousVersions: [],
    offeredVersionId: null,
    ...overrides,
  };
}

/** An idea with one kept video hook and its script. */
export function buildScriptedIdea(overrides: Partial<Idea> = {}): { idea: Idea; videoHook: VideoHook; script: Script } {
  const videoHook = overrides.videoHooks?.[0] ?? buildVideoHook();
  const script = buildScript({ videoHookId: videoHook.id });
  return { idea: buildIdea({ videoHooks: [videoHook], scripts: [script], ...overrides }), videoHook, script };
}
