import { buildBrand } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { buildVideoHook } from '../../../../dev/fakes/records/buildScript.ts';
import { buildVoiceSignal } from '../../../../dev/fakes/records/buildVideoHookDeck.ts';
import { summarizeVoice } from './summarizeVoice.ts';

const summarizeSignals = (signals, ideas = []) =>
  summarizeVoice(buildBrand({ voiceSignals: signals.map(buildVoiceSignal) }), ideas);

it('calculates the keep rate from keeps and skips only', () => {
  const signals = ['keep', 'skip', 'skip', 'skip', 'edit'].map((kind) => ({ kind, videoHookType: 'stat' }));
  expect(summarizeSignals(signals).keepRates).toEqual({ stat: 0.25 });
});

it('counts edits per tone', () => {
  const signals = ['hype', 'hype', 'teacher', null].map((tone) => ({ kind: 'edit', tone }));
  expect(summarizeSignals(signals).editCounts).toEqual({ hype: 2, teacher: 1 });
});

it('reads only the last 50 signals', () => {
  const signals = [{ videoHookType: 'list' }, ...Array(50).fill({ videoHookType: 'story' })];
  expect(summarizeSignals(signals).keepRates).toEqual({ story: 1 });
});

it.each([
  ['another brand', { brandId: crypto.randomUUID() }],
  ['another language', { locale: 'es-MX' }],
])('does not measure an idea of %s', (_description, overrides) => {
  expect(summarizeSignals([], [buildIdea(overrides)]).speakingStyle).toBeNull();
});

it.each([
  ['edit', ['seriously']],
  ['keep', []],
])('measures generated text only once it is edited (%s signal)', (kind, expectedMarkers) => {
  const videoHook = buildVideoHook({ text: 'Seriously, stop. Seriously.' });
  const summary = summarizeSignals([{ kind, targetId: videoHook.id }], [buildIdea({ videoHooks: [videoHook] })]);
  expect(summary.speakingStyle.discourseMarkers).toEqual(expectedMarkers);
});
