import { waitFor } from '@testing-library/react-native';
import { parseFakeUri } from '../../../../../dev/fakes/device/createFakeStorage.ts';
import { createCutFixture } from '../../../test/createCutFixture.ts';
import { editCut } from './editCut.ts';
import { exportCut } from './exportCut.ts';

async function setUpExport() {
  const fixture = await createCutFixture();
  const { runtime, store, device, getIdeaCut } = fixture;
  const controller = new AbortController();
  const initialPaths = [...device.disk.files.keys()];
  const { renderVideo } = runtime.services.videoRenderer;
  return {
    ...fixture,
    controller,
    runExport: () => exportCut(runtime, getIdeaCut(), { signal: controller.signal, onProgress: () => undefined }),
    listNewPaths: () => [...device.disk.files.keys()].filter((path) => !initialPaths.includes(path)),
    getFirstCutCount: () => store.getState().lifetimeCounts.firstCutCount,
    observeNextRender: (listener) =>
      jest.spyOn(runtime.services.videoRenderer, 'renderVideo').mockImplementationOnce((plan, options) => {
        listener(plan);
        return renderVideo(plan, options);
      }),
  };
}

it('leaves only the video and its thumbnail', async () => {
  const { runExport, listNewPaths } = await setUpExport();
  const { value } = await runExport();
  expect(listNewPaths()).toEqual([value.videoPath, value.thumbnailPath]);
});

it('burns in one image for each beat’s text and each heard word', async () => {
  const { runExport, device } = await setUpExport();
  await runExport();
  expect(device.composition.renderedPlans[0].overlays.map(({ startFrame }) => startFrame)).toEqual([
    0, 30, 60, 0, 12, 30, 45, 60, 75,
  ]);
});

it('gives audio and video the same length after 40 cuts between frames', async () => {
  const { runExport, observeNextRender, device, store, reference, getIdeaCut } = await setUpExport();
  const removedRanges = Array.from({ length: 40 }, (_, index) => ({
    startMs: index * 149 + 107,
    endMs: index * 149 + 148,
    reason: 'pause',
    isRestored: false,
  }));
  editCut(store, reference, { clips: [{ ...getIdeaCut().cut.clips[0], removedRanges }] });
  let sampleCount;
  observeNextRender((plan) => (sampleCount = (device.disk.files.get(parseFakeUri(plan.audioUri)).length - 44) / 4));
  await runExport();
  const frameCount = device.composition.renderedPlans[0].segments.reduce((sum, segment) => sum + segment.frameCount, 0);
  expect(sampleCount).toBe(frameCount * 1600);
});

it('reuses the export of an unchanged cut', async () => {
  const { runExport } = await setUpExport();
  expect(await runExport()).toEqual(await runExport());
});

it('renders again when the exported file is gone', async () => {
  const { runExport, device } = await setUpExport();
  device.disk.files.delete((await runExport()).value.videoPath);
  await runExport();
  expect(device.composition.renderedPlans).toHaveLength(2);
});

it('keeps the snapshot of an export when the cut is edited', async () => {
  const { runExport, store, reference, getIdeaCut } = await setUpExport();
  const { clips } = getIdeaCut().cut;
  await runExport();
  editCut(store, reference, { clips: [{ ...clips[0], removedRanges: [] }] });
  expect(getIdeaCut().cut.exports[0].edit.clips).toEqual(clips);
});

it('counts two exports of one cut as one First Cut', async () => {
  const { runExport, store, reference, getFirstCutCount, getIdeaCut } = await setUpExport();
  await runExport();
  editCut(store, reference, { isZoomEnabled: false });
  await runExport();
  expect([getIdeaCut().cut.exports.length, getFirstCutCount()]).toEqual([2, 1]);
});

it('keeps the screen awake only while it runs', async () => {
  const { runExport, observeNextRender, device } = await setUpExport();
  let countDuringRender;
  observeNextRender(() => (countDuringRender = device.system.keepAwakeCount));
  await runExport();
  expect([countDuringRender, device.system.keepAwakeCount]).toEqual([1, 0]);
});

it('restarts when the app returns to the foreground, and counts once', async () => {
  const { runExport, observeNextRender, device, getFirstCutCount } = await setUpExport();
  device.composition.renderOutcome = 'interrupted';
  observeNextRender(() => device.system.isInForeground.setValue(false));
  const resultPromise = runExport();
  await waitFor(() => expect(device.composition.renderedPlans).toHaveLength(1));
  device.composition.renderOutcome = 'completed';
  device.system.isInForeground.setValue(true);
  expect([(await resultPromise).status, device.composition.renderedPlans.length, getFirstCutCount()]).toEqual([
    'succeeded',
    2,
    1,
  ]);
});

it('restarts when reading the sound fails in the background', async () => {
  const { runExport, runtime, device } = await setUpExport();
  jest.spyOn(runtime.services.mediaReader, 'extractAudio').mockImplementationOnce(async () => {
    device.system.isInForeground.setValue(false);
    setTimeout(() => device.system.isInForeground.setValue(true));
    throw new Error('reader interrupted');
  });
  expect((await runExport()).status).toBe('succeeded');
});

it('deletes the partial file of an export that ended with the app', async () => {
  const { runExport, runtime, device } = await setUpExport();
  await runtime.services.files.writeText('cache/first-cut-tasks/earlier/output.mp4', 'partial');
  await runExport();
  expect(device.disk.files.has('cache/first-cut-tasks/earlier/output.mp4')).toBe(false);
});

it.each([
  ['the disk is already full', 'diskFull', ({ device }) => (device.disk.availableByteCount = 1_000_000)],
  ['the disk fills during the render', 'diskFull', ({ device }) => (device.composition.renderOutcome = 'diskFull')],
  ['it is cancelled', 'cancelled', ({ observeNextRender, controller }) => observeNextRender(() => controller.abort())],
  [
    'the rendered video is too short',
    'failed',
    ({ runtime }) =>
      jest
        .spyOn(runtime.services.mediaReader, 'readVideoMetadata')
        .mockResolvedValue({ durationMs: 1000, width: 1080, height: 1920, hasAudio: true }),
  ],
])('leaves no file and spends nothing when %s', async (_description, expectedStatus, arrangeFailure) => {
  const context = await setUpExport();
  arrangeFailure(context);
  const { status } = await context.runExport();
  expect([status, context.listNewPaths(), context.getFirstCutCount()]).toEqual([expectedStatus, [], 0]);
});
