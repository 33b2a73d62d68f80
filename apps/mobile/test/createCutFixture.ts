import { buildCut } from '../../../dev/fakes/records/buildCut.ts';
import { buildFilmedIdea } from '../../../dev/fakes/records/buildTake.ts';
import { findCut } from '../src/operations/first-cut/findCut.ts';
import { createTestRuntime } from './createTestRuntime.ts';

const FIXTURE_WORDS = [
  { text: 'Stop', startMs: 0, endMs: 400, beatIndex: 0 },
  { text: 'stretching.', startMs: 400, endMs: 1000, beatIndex: 0 },
  { text: 'Um,', startMs: 2000, endMs: 3000, beatIndex: null },
  { text: 'Long', startMs: 3000, endMs: 3500, beatIndex: 1 },
  { text: 'holds.', startMs: 3500, endMs: 4000, beatIndex: 1 },
  { text: 'Ramp', startMs: 4000, endMs: 4500, beatIndex: 2 },
  { text: 'up.', startMs: 4500, endMs: 5000, beatIndex: 2 },
];

/** A test runtime with a 6 s take that is cut to 3 s: two pauses and one filler of 1 s each are removed. */
export async function createCutFixture({ seed, transcriptStatus = 'transcribed', isTooNoisy = false } = {}) {
  const { idea, take } = buildFilmedIdea();
  take.durationMs = 6000;
  const analysis = {
    takeId: take.id,
    transcriptStatus,
    isTooNoisy,
    wordsPath: 'documents/words.json',
    waveformPath: 'documents/waveform.json',
  };
  const cut = buildCut(take, { takeAnalyses: [analysis] });
  cut.clips[0].removedRanges = [
    { startMs: 1000, endMs: 2000, reason: 'pause', isRestored: false },
    { startMs: 2000, endMs: 3000, reason: 'filler', isRestored: false },
    { startMs: 5000, endMs: 6000, reason: 'pause', isRestored: false },
  ];

  const context = createTestRuntime({ seed: { ideas: [{ ...idea, cuts: [cut] }], ...seed } });
  const { files } = context.runtime.services;
  context.device.composition.videoMetadata.durationMs = take.durationMs;
  await files.writeText(take.videoPath, 'mov');
  await files.writeText(analysis.wordsPath, JSON.stringify(transcriptStatus === 'transcribed' ? FIXTURE_WORDS : []));
  await files.writeText(analysis.waveformPath, '[1, 0, 1, 1, 1, 0]');

  const reference = { ideaId: idea.id, cutId: cut.id };
  return { ...context, take, reference, getIdeaCut: () => findCut(context.store.getState(), reference) };
}
