import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import type { VoiceSummary } from '@creator/contracts/voiceSummary';
import type { Brand } from './brand.ts';
import { compareInstants } from './compareInstants.ts';
import type { Idea } from './idea.ts';
import { measureSpeakingStyle } from './measureSpeakingStyle.ts';
import type { VoiceSignal } from './voiceSignal.ts';

const SUMMARIZED_SIGNAL_COUNT = 50;
const MEASURED_IDEA_COUNT = 20;

export function isEnglishLocale(locale: string): boolean {
  return /^en(?:[-_]|$)/i.test(locale);
}

export function listRecentSignals(brand: Brand): VoiceSignal[] {
  return brand.voiceSignals.slice(-SUMMARIZED_SIGNAL_COUNT);
}

/** A type that was neither kept nor skipped has no entry. */
function calculateKeepRates(signals: readonly VoiceSignal[]): VoiceSummary['keepRates'] {
  const keepRates: VoiceSummary['keepRates'] = {};
  for (const type of videoHookTypeSchema.options) {
    const decisions = signals.filter(({ kind, videoHookType }) => videoHookType === type && kind !== 'edit');
    const keepCount = decisions.filter(({ kind }) => kind === 'keep').length;
    if (decisions.length > 0) keepRates[type] = Number((keepCount / decisions.length).toFixed(2));
  }
  return keepRates;
}

function countEditsByTone(editSignals: readonly VoiceSignal[]): VoiceSummary['editCounts'] {
  const editCounts: VoiceSummary['editCounts'] = {};
  for (const { tone } of editSignals) {
    if (tone !== null) editCounts[tone] = (editCounts[tone] ?? 0) + 1;
  }
  return editCounts;
}

/** The transcript, and the video hooks and beats that the creator edited. */
function listCreatorTexts(idea: Idea, editedIds: ReadonlySet<string>): string[] {
  const beats = idea.scripts.flatMap((script) => script.currentVersion.beats);
  return [
    idea.transcript,
    ...idea.videoHooks.filter(({ id }) => editedIds.has(id)).map(({ text }) => text),
    ...beats.filter(({ id }) => editedIds.has(id)).map(({ spokenText }) => spokenText),
  ];
}

/** Ideas of other brands are ignored. */
export function summarizeVoice(brand: Brand, ideas: readonly Idea[]): VoiceSummary {
  const signals = listRecentSignals(brand);
  const editSignals = signals.filter(({ kind }) => kind === 'edit');
  const editedIds = new Set(editSignals.map(({ targetId }) => targetId));
  const ideaTexts = ideas
    .filter((idea) => idea.brandId === brand.id && isEnglishLocale(idea.locale))
    .sort((left, right) => compareInstants(right.createdAt, left.createdAt))
    .slice(0, MEASURED_IDEA_COUNT)
    .flatMap((idea) => listCreatorTexts(idea, editedIds));
  return {
    keepRates: calculateKeepRates(signals),
    editCounts: countEditsByTone(editSignals),
    speakingStyle: measureSpeakingStyle([...brand.voiceSamples, ...ideaTexts]),
  };
}
