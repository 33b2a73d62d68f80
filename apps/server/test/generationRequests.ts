import { randomUUID } from 'node:crypto';

export const SAMPLE_SUMMARY = 'I just do three ramp-up sets. Dana switched and put twenty pounds on her squat.';

export function buildBeat(spokenText: string) {
  return { cueText: 'Straight to lens', spokenText, overlayText: '' };
}

export function buildVoiceSummary(overrides = {}) {
  return { keepRates: {}, editCounts: {}, speakingStyle: null, ...overrides };
}

export function buildVideoHooksRequest(overrides = {}) {
  return {
    idempotencyKey: randomUUID(),
    summary: SAMPLE_SUMMARY,
    niche: 'fitness',
    language: 'en-US',
    voiceSummary: buildVoiceSummary(),
    ...overrides,
  };
}

export function buildScriptRequest(overrides = {}) {
  const videoHook = { type: 'contrarian', text: 'Stop stretching before you lift.' };
  return buildVideoHooksRequest({ videoHook, tone: 'teacher', lengthSeconds: 30, rewrite: null, ...overrides });
}

export function buildPostDraftsRequest(overrides = {}) {
  const beats = [buildBeat('Stop stretching before you lift.')];
  return buildVideoHooksRequest({ tone: 'teacher', beats, platforms: ['tiktok'], ...overrides });
}
