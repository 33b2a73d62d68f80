import { waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { setDraftText } from './captureDraft.ts';
import { startMemoRecording } from './startMemoRecording.ts';

function startRecording() {
  const context = createTestRuntime();
  return { ...context, recording: startMemoRecording(context.runtime, null, jest.fn()) };
}

it.each([
  ['a phone call', (device) => device.audio.interruptRecording()],
  ['backgrounding', (device) => device.system.isInForeground.setValue(false)],
])('saves the memo as interrupted after %s', async (_description, interruptRecording) => {
  const { device, store, recording } = startRecording();
  device.audio.emitProgress(8000);
  interruptRecording(device);
  await recording.outcome;
  expect(store.getState().captureDraft.memo).toMatchObject({ durationMs: 8000, wasInterrupted: true });
});

it('stops at three minutes', async () => {
  const { device, recording } = startRecording();
  device.audio.emitProgress(180_000);
  expect(await recording.outcome).toBe('limitReached');
});

it('finds the memo after a restart with another container path', async () => {
  const { device, recording } = startRecording();
  recording.requestStop('finished');
  await recording.outcome;
  const { store, runtime } = createTestRuntime({ disk: { ...device.disk, getUriPrefix: () => 'file:///updated' } });
  expect(await runtime.services.files.readText(store.getState().captureDraft.memo.audioPath)).toBe('audio');
});

it.each([
  ['discarded', 'discarded', 20_000],
  ['tooShort', 'finished', 300],
])('keeps no file with the outcome %s', async (expectedOutcome, stopReason, durationMs) => {
  const { device, recording } = startRecording();
  device.audio.emitProgress(durationMs);
  recording.requestStop(stopReason);
  expect(await recording.outcome).toBe(expectedOutcome);
  expect(device.disk.files.size).toBe(0);
});

it.each([
  ['deletes a draft without text', '', null],
  ['keeps the typed text', 'Skip the mat', expect.objectContaining({ text: 'Skip the mat', recording: null })],
])('%s when the recording is discarded', async (_description, text, expectedDraft) => {
  const { runtime, store } = createTestRuntime();
  setDraftText(runtime, text, null);
  const recording = startMemoRecording(runtime, null, jest.fn());
  recording.requestStop('discarded');
  await recording.outcome;
  expect(store.getState().captureDraft).toEqual(expectedDraft);
});

it('stops the recorder when the draft cannot be written', async () => {
  const { device, recording } = startRecording();
  device.disk.availableByteCount = 10;
  await recording.outcome;
  expect(device.audio.recorderStatus).toBe('idle');
});

it('keeps no partial file when the disk fills during the recording', async () => {
  const { device, store, recording } = startRecording();
  await waitFor(() => expect(store.getState().captureDraft).not.toBeNull());
  device.disk.availableByteCount = 10;
  recording.requestStop('finished');
  expect(await recording.outcome).toBe('diskFull');
  expect(device.disk.files.size).toBe(0);
});

it('lets the screen sleep after the recording', async () => {
  const { device, recording } = startRecording();
  expect(device.system.keepAwakeCount).toBe(1);
  recording.requestStop('finished');
  await recording.outcome;
  expect(device.system.keepAwakeCount).toBe(0);
});
