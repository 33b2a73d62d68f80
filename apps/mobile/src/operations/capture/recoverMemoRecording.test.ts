import { waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { deleteLocalData } from '../storage/deleteLocalData.ts';
import { discardDraft, setDraftText } from './captureDraft.ts';
import { getMemoPaths } from './memoFiles.ts';
import { recoverMemoRecording } from './recoverMemoRecording.ts';
import { startMemoRecording } from './startMemoRecording.ts';

async function restartDuringRecording(postSlotId = null) {
  const { runtime, store, device } = createTestRuntime();
  startMemoRecording(runtime, postSlotId, jest.fn());
  await waitFor(() => expect(store.getState().captureDraft).not.toBeNull());
  return createTestRuntime({ disk: { ...device.disk, getUriPrefix: () => 'file:///updated' } });
}

const getDraft = ({ store }) => store.getState().captureDraft;
const rejectNextDecode = ({ services }) =>
  jest.spyOn(services.mediaReader, 'extractAudio').mockRejectedValueOnce(new Error('The file has no audio track'));

it('saves an interrupted memo with the duration of the audio', async () => {
  const { runtime, device } = await restartDuringRecording();
  device.composition.videoMetadata.durationMs = 8000;
  await recoverMemoRecording(runtime);
  expect(getDraft(runtime)).toMatchObject({ recording: null, memo: { durationMs: 8000, wasInterrupted: true } });
});

it('leaves only the audio and the waveform of the memo on the disk', async () => {
  const { runtime, device } = await restartDuringRecording();
  await recoverMemoRecording(runtime);
  const { audioPath, waveformPath } = getDraft(runtime).memo;
  expect([...device.disk.files.keys()]).toEqual([audioPath, waveformPath]);
});

it('keeps the week plan slot', async () => {
  const postSlotId = crypto.randomUUID();
  const { runtime } = await restartDuringRecording(postSlotId);
  await recoverMemoRecording(runtime);
  expect(getDraft(runtime).postSlotId).toBe(postSlotId);
});

it('recovers a file that the previous process had already moved', async () => {
  const { runtime } = await restartDuringRecording();
  const { files } = runtime.services;
  const { ideaId, recording } = getDraft(runtime);
  await files.moveFile(files.getUri(recording.audioPath), getMemoPaths(ideaId).audioPath);
  await recoverMemoRecording(runtime);
  expect(await files.readText(getDraft(runtime).memo.audioPath)).toBe('audio');
});

it('keeps text that is typed during the recovery', async () => {
  const { runtime } = await restartDuringRecording();
  const recovery = recoverMemoRecording(runtime);
  setDraftText(runtime, 'Skip the mat', null);
  await recovery;
  expect(getDraft(runtime)).toMatchObject({ text: 'Skip the mat', memo: { wasInterrupted: true } });
});

it('does not restore a draft that is discarded during the recovery', async () => {
  const { runtime } = await restartDuringRecording();
  const recovery = recoverMemoRecording(runtime);
  discardDraft(runtime);
  await recovery;
  expect(getDraft(runtime)).toBeNull();
});

it('marks the recording unreadable when decoding fails', async () => {
  const { runtime } = await restartDuringRecording();
  rejectNextDecode(runtime);
  await recoverMemoRecording(runtime);
  expect(getDraft(runtime)).toMatchObject({ recording: { isUnreadable: true }, memo: null });
});

it('marks the recording unreadable when it has no samples', async () => {
  const { runtime, device } = await restartDuringRecording();
  device.composition.videoMetadata.durationMs = 0;
  await recoverMemoRecording(runtime);
  expect(getDraft(runtime)).toMatchObject({ recording: { isUnreadable: true }, memo: null });
});

it('tries an unreadable recording again at the next launch', async () => {
  const { runtime, device } = await restartDuringRecording();
  rejectNextDecode(runtime);
  await recoverMemoRecording(runtime);
  const nextRuntime = createTestRuntime({ disk: device.disk }).runtime;
  await recoverMemoRecording(nextRuntime);
  expect(await nextRuntime.services.files.readText(getDraft(nextRuntime).memo.audioPath)).toBe('audio');
});

it('deletes an unfinished recording with the local data', async () => {
  const { runtime, device } = await restartDuringRecording();
  await deleteLocalData(runtime);
  expect(device.disk.files.size).toBe(0);
});
