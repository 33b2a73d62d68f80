import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { discardDraft, setDraftText } from './captureDraft.ts';
import { startMemoRecording } from './startMemoRecording.ts';
import { transcribeDraft } from './transcribeDraft.ts';

async function recordDraft(spokenText = 'Skip the mat.') {
  const context = createTestRuntime();
  context.device.audio.setSpokenText(spokenText);
  const recording = startMemoRecording(context.runtime, null, jest.fn());
  recording.requestStop('finished');
  await recording.outcome;
  return context;
}

it('adds the transcript after typed text', async () => {
  const { runtime, store } = await recordDraft();
  setDraftText(runtime, 'Warm-up myth', null);
  await transcribeDraft(runtime);
  expect(store.getState().captureDraft.text).toBe('Warm-up myth\nSkip the mat.');
});

it('adds the transcript once when two transcriptions overlap', async () => {
  const { runtime, store } = await recordDraft();
  await Promise.all([transcribeDraft(runtime), transcribeDraft(runtime)]);
  expect(store.getState().captureDraft.text).toBe('Skip the mat.');
});

it('does not add the transcript of a discarded memo to the next draft', async () => {
  const { runtime, store } = await recordDraft();
  const transcription = transcribeDraft(runtime);
  discardDraft(runtime);
  setDraftText(runtime, 'Another idea', null);
  await transcription;
  expect(store.getState().captureDraft.text).toBe('Another idea');
});

it('joins Japanese words without spaces', async () => {
  const { runtime, store } = await recordDraft('朝 は 3 キロ 走ります。');
  await transcribeDraft(runtime);
  expect(store.getState().captureDraft.text).toBe('朝は3キロ走ります。');
});

it('deletes its temporary WAV', async () => {
  const { runtime } = await recordDraft();
  await transcribeDraft(runtime);
  expect(runtime.services.files.listFiles('cache/transcription')).toEqual([]);
});

it('reports that Dictation is off when an installed model does not run', async () => {
  const { runtime, device } = await recordDraft();
  device.audio.transcriptionResult = { status: 'unavailable', reason: 'modelNotInstalled' };
  expect(await transcribeDraft(runtime)).toBe('dictationDisabled');
});
