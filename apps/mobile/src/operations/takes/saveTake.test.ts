import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { buildTake } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { saveTake } from './saveTake.ts';

function setUpIdea(overrides) {
  const { idea, script } = buildScriptedIdea(overrides);
  const { runtime, store, device } = createTestRuntime({ seed: { ideas: [idea] } });

  async function saveVideo({ source = 'frontCamera', path = 'cache/recording.mov', reshootTarget = null } = {}) {
    device.disk.files.set(path, new Uint8Array(1));
    const videoUri = runtime.services.files.getUri(path);
    const subject = { ideaId: idea.id, scriptId: script.id, scriptVersionId: script.currentVersion.id, reshootTarget };
    return saveTake(runtime, { ...subject, videoUri, source, wasInterrupted: false });
  }

  return { store, device, script, saveVideo, readIdea: () => store.getState().ideas.get(idea.id) };
}

it('selects the new take', async () => {
  const { saveVideo, readIdea } = setUpIdea();
  await saveVideo();
  const { take } = await saveVideo();
  expect(readIdea().scripts[0].selectedTakeId).toBe(take.id);
});

it('keeps the original selected after a reshoot', async () => {
  const { saveVideo, readIdea } = setUpIdea();
  const { take } = await saveVideo();
  await saveVideo({ reshootTarget: { originalTakeId: take.id, beatIndex: 1 } });
  expect(readIdea().scripts[0].selectedTakeId).toBe(take.id);
});

it('numbers takes, and the reshoots of each beat, separately', async () => {
  const { saveVideo, readIdea } = setUpIdea();
  const { take } = await saveVideo();
  for (const beatIndex of [1, 1, 2]) await saveVideo({ reshootTarget: { originalTakeId: take.id, beatIndex } });
  await saveVideo();
  expect(readIdea().takes.map(({ takeNumber }) => takeNumber)).toEqual([1, 1, 2, 1, 2]);
});

it('completes the film slot', async () => {
  const filmSlot = { id: crypto.randomUUID(), scheduledAt: '2027-01-21T10:00:00.000Z', isCompleted: false };
  const { saveVideo, readIdea } = setUpIdea({ filmSlots: [filmSlot] });
  await saveVideo();
  expect(readIdea().filmSlots[0].isCompleted).toBe(true);
});

it('numbers the take after the highest remaining one', async () => {
  const { store, script, saveVideo, readIdea } = setUpIdea();
  store.saveRecord('ideas', { ...readIdea(), takes: [buildTake(script, { takeNumber: 3 })] });
  expect((await saveVideo()).take.takeNumber).toBe(4);
});

it('leaves only the video and its thumbnail on the disk', async () => {
  const { device, saveVideo } = setUpIdea();
  const { take } = await saveVideo();
  expect([...device.disk.files.keys()]).toEqual([take.videoPath, take.thumbnailPath]);
});

it('keeps the file extension of an imported video', async () => {
  const { take } = await setUpIdea().saveVideo({ source: 'photoLibrary', path: 'cache/IMG_0042.MP4' });
  expect(take.videoPath).toMatch(/\.mp4$/);
});

it('finds sound that starts late in the take', async () => {
  const { device, saveVideo } = setUpIdea();
  device.composition.speechRanges = [{ startMs: 10_000, endMs: 11_000 }];
  expect((await saveVideo()).take.hasAudio).toBe(true);
});

it('keeps the take when its thumbnail cannot be created', async () => {
  const { device, saveVideo } = setUpIdea();
  jest.spyOn(device.services.mediaReader, 'createThumbnail').mockRejectedValue(new Error('Decoding failed'));
  expect(await saveVideo()).toMatchObject({ status: 'saved', take: { thumbnailPath: null } });
});

it('stores the take before it decodes the video', async () => {
  const { device, saveVideo, readIdea } = setUpIdea();
  let takeCount = 0;
  device.services.mediaReader.createThumbnail = async () => (takeCount = readIdea().takes.length);
  await saveVideo();
  expect(takeCount).toBe(1);
});

it('assumes sound when the sound check fails', async () => {
  const { device, saveVideo } = setUpIdea();
  jest.spyOn(device.services.mediaReader, 'extractAudio').mockRejectedValue(new Error('Decoding failed'));
  expect((await saveVideo()).take.hasAudio).toBe(true);
});

it('keeps a recording that ran a few frames past ten minutes', async () => {
  const { device, saveVideo } = setUpIdea();
  Object.assign(device.composition.videoMetadata, { durationMs: 600_066, hasAudio: false });
  expect((await saveVideo()).status).toBe('saved');
});

it.each([
  ['tooLong', (device) => (device.composition.videoMetadata.durationMs = 600_001)],
  ['diskFull', (device) => (device.disk.availableByteCount = 0)],
  [
    'unreadable',
    (device) => jest.spyOn(device.services.mediaReader, 'readVideoMetadata').mockRejectedValue(new Error()),
  ],
])('reports %s and leaves no file', async (expectedStatus, prepareDevice) => {
  const { device, saveVideo } = setUpIdea();
  prepareDevice(device);
  expect(await saveVideo({ source: 'photoLibrary' })).toEqual({ status: expectedStatus });
  expect(device.disk.files.size).toBe(0);
});
