import { buildSegments, calculateOutputDurationMs } from '@creator/video-editing';
import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildFilmedIdea } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { summarizeRemovals } from '../../domain/summarizeRemovals.ts';
import { processTake } from './processTake.ts';

function setUpTake(seed) {
  const { idea, take } = buildFilmedIdea();
  const context = createTestRuntime({ seed: { ideas: [idea], ...seed } });
  context.device.disk.files.set(take.videoPath, new Uint8Array(1));
  const controller = new AbortController();
  const getIdea = () => context.store.getState().ideas.get(idea.id);
  const runProcessing = () =>
    processTake(context.runtime, getIdea(), take, { signal: controller.signal, onProgress: () => undefined });
  const listAnalysisFiles = () => [...context.device.disk.files.keys()].filter((path) => path.includes('/analyses/'));
  return { ...context, take, listAnalysisFiles, controller, getIdea, runProcessing };
}

it('removes pauses without a transcript', async () => {
  const { device, runProcessing } = setUpTake();
  device.audio.transcriptionResult = { status: 'unavailable', reason: 'unsupportedLocale' };
  const { value } = await runProcessing();
  expect(summarizeRemovals(value.clips)).toMatchObject([{ reason: 'pause', removedCount: 3 }]);
});

it('still makes a cut when the transcriber throws', async () => {
  const { runtime, runProcessing } = setUpTake();
  jest.spyOn(runtime.services.speechTranscriber, 'transcribeFile').mockRejectedValue(new Error('recognizer failed'));
  expect((await runProcessing()).value.takeAnalyses).toMatchObject([{ transcriptStatus: 'failed' }]);
});

it('keeps all of a silent take', async () => {
  const { device, runProcessing } = setUpTake();
  device.composition.speechRanges = [];
  expect(calculateOutputDurationMs(buildSegments((await runProcessing()).value.clips))).toBe(12_000);
});

it('downloads a missing speech model', async () => {
  const { device, runProcessing } = setUpTake();
  device.audio.speechModelStatus = 'downloadable';
  await runProcessing();
  expect(device.audio.speechModelStatus).toBe('installed');
});

it('starts with the brand’s caption settings', async () => {
  const captionSettings = { style: 'boxed', bottomOffset: 700 };
  const { runProcessing } = setUpTake({ brands: [buildBrand({ captionSettings })] });
  expect((await runProcessing()).value.captionSettings).toEqual(captionSettings);
});

it('does not spend the free First Cut', async () => {
  const { store, runProcessing } = setUpTake();
  await runProcessing();
  expect(store.getState().lifetimeCounts.firstCutCount).toBe(0);
});

it('replaces the cut and its files when a take is processed again', async () => {
  const { listAnalysisFiles, getIdea, runProcessing } = setUpTake();
  await runProcessing();
  const { value } = await runProcessing();
  const [{ wordsPath, waveformPath }] = value.takeAnalyses;
  expect([getIdea().cuts, listAnalysisFiles()]).toEqual([[value], [wordsPath, waveformPath]]);
});

it('saves nothing when it is cancelled', async () => {
  const { device, take, controller, getIdea, runProcessing } = setUpTake();
  const resultPromise = runProcessing();
  controller.abort();
  expect([(await resultPromise).status, getIdea().cuts, [...device.disk.files.keys()]]).toEqual([
    'cancelled',
    [],
    [take.videoPath],
  ]);
});

it('reports a take whose video is missing', async () => {
  const { device, take, runProcessing } = setUpTake();
  device.disk.files.delete(take.videoPath);
  expect(await runProcessing()).toEqual({ status: 'videoMissing' });
});
