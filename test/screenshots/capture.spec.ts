import { expect } from '@playwright/test';
import { createCaptureDraft } from '../../apps/mobile/src/domain/captureDraft.ts';
import { buildBrand, buildPostSlot } from '../../dev/fakes/records/buildBrand.ts';
import { SAMPLE_PATHS } from '../../dev/fakes/records/samplePaths.ts';
import { test } from '../browser/support/previewTest.ts';

const setAudioControls = (page, controls) =>
  page.evaluate((values) => void Object.assign(window.preview.device.audio, values), controls);

const waitForDuration = (page, durationMs) =>
  page.waitForFunction((minDurationMs) => {
    const { recorderStatus, recordingDurationMs } = window.preview.device.audio;
    return recorderStatus === 'recording' && recordingDurationMs >= minDurationMs;
  }, durationMs);

/** Waits until the app has requested a held transcription, and answers it. */
async function finishTranscription(page, result) {
  await page.waitForFunction(() => window.finishTranscription !== undefined);
  await page.evaluate((value) => {
    window.finishTranscription(value);
    window.finishTranscription = undefined;
  }, result);
}

async function redoRecording(page, preview) {
  await preview.pressButton('Redo');
  await preview.pressButton('Start over');
  await waitForDuration(page, 1000);
}

test('a memo from recording to idea', async ({ page, preview }) => {
  await preview.openApp({ seed: {}, screenName: 'Capture', params: { mode: 'voice' } });
  await waitForDuration(page, 4500);
  await preview.saveScreenshot('capture-recording');
  await preview.pressButton('Pause recording');
  await preview.saveScreenshot('capture-paused');

  await preview.pressButton('Stop recording');
  await expect(page.getByLabel('Transcript')).toHaveValue(/Everyone at my gym/);
  await preview.saveScreenshot('capture-review');

  await preview.pressButton('Save idea');
  await preview.pressButton('Play memo');
  await expect(page.getByRole('button', { name: 'Pause memo' })).toBeVisible();
  await page.getByRole('slider', { name: 'Memo position' }).click();
  await preview.saveScreenshot('capture-saved-idea');
});

test('recordings that end early or have no transcript', async ({ page, preview }) => {
  await preview.openApp({ seed: {}, screenName: 'Capture', params: { mode: 'voice' } });
  await waitForDuration(page, 2000);
  await setAudioControls(page, { recordingDurationMs: 168_000 });
  await preview.saveScreenshot('capture-near-limit');
  await setAudioControls(page, { recordingDurationMs: 180_000 });
  await expect(page.getByText('Sound right?')).toBeVisible();
  await preview.saveScreenshot('capture-limit-reached');

  await redoRecording(page, preview);
  await page.evaluate(() => window.preview.device.audio.interruptRecording());
  await expect(page.getByText('Sound right?')).toBeVisible();
  await preview.saveScreenshot('capture-interrupted');

  await setAudioControls(page, { speechModelStatus: 'downloadable', canDownloadSpeechModel: false });
  await redoRecording(page, preview);
  await preview.pressButton('Stop recording');
  await expect(page.getByText('One download first')).toBeVisible();
  await preview.saveScreenshot('capture-model-missing');
  await preview.pressButton('Download');
  await preview.saveScreenshot('capture-download-failed');

  await setAudioControls(page, { canDownloadSpeechModel: true });
  await page.evaluate(() => {
    window.preview.runtime.services.speechTranscriber.transcribeFile = () =>
      new Promise((resolve) => (window.finishTranscription = resolve));
  });
  await preview.pressButton('Try again');
  await preview.saveScreenshot('capture-downloading');
  await finishTranscription(page, { status: 'transcribed', words: [] });
  await expect(page.getByText('We didn’t hear any words')).toBeVisible();
  await preview.saveScreenshot('capture-no-speech');

  await redoRecording(page, preview);
  await preview.pressButton('Stop recording');
  await preview.saveScreenshot('capture-transcribing');
  await finishTranscription(page, { status: 'unavailable', reason: 'dictationDisabled' });
  await expect(page.getByText('Dictation is off')).toBeVisible();
  await preview.saveScreenshot('capture-dictation-off');
  await page.evaluate(() => {
    window.preview.runtime.services.speechTranscriber.transcribeFile = async () => ({
      status: 'unavailable',
      reason: 'permissionDenied',
    });
  });
  await preview.pressButton('Try again');
  await expect(page.getByText('Speech recognition is off')).toBeVisible();
  await preview.saveScreenshot('capture-recognition-denied');

  await page.evaluate(() => (window.preview.device.disk.availableByteCount = 1_000_000));
  await preview.pressButton('Redo');
  await preview.pressButton('Start over');
  await preview.saveScreenshot('capture-disk-full');
});

test('a recording that a crash left unfinished', async ({ page, preview }) => {
  const recording = { audioPath: SAMPLE_PATHS.memo, isUnreadable: false };
  await preview.openApp({ seed: { captureDraft: { ...createCaptureDraft(crypto.randomUUID(), null), recording } } });
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await preview.pressButton('Finish it');
  await expect(page.getByLabel('Transcript')).toHaveValue(/Everyone at my gym/);
  await preview.saveScreenshot('capture-recovered');
  await preview.pressButton('Close');
  await preview.pressButton('Discard');
  await expect(page.getByRole('button', { name: 'Close', exact: true })).toBeHidden();

  await page.evaluate((draft) => window.preview.runtime.store.saveValue('captureDraft', draft), {
    ...createCaptureDraft(crypto.randomUUID(), null),
    recording: { ...recording, isUnreadable: true },
  });
  await preview.openScreen('Capture', { mode: 'voice' });
  await preview.saveScreenshot('capture-unreadable');
});

test('typing, a week plan prompt and a draft', async ({ page, preview }) => {
  const postSlot = buildPostSlot();
  const brand = buildBrand({ weekPlans: [{ startDate: '2027-01-18', postSlots: [postSlot] }] });
  await preview.openApp({ seed: { brands: [brand] }, currentTime: '2027-01-21T09:41:00Z' });
  await preview.openScreen('Capture', { mode: 'text', postSlotId: postSlot.id });
  await preview.saveScreenshot('capture-slot-text');
  await page.getByRole('tab', { name: 'Voice' }).click();
  await waitForDuration(page, 3200);
  await preview.saveScreenshot('capture-slot-voice');
  await preview.pressButton('Close');
  await preview.saveScreenshot('capture-close-prompt');
  await preview.pressButton('Discard');
  await expect(page.getByRole('tab', { name: 'Voice' })).toBeHidden();

  await page.evaluate(() => (window.preview.device.system.permissionStatuses.microphone = 'denied'));
  await preview.openScreen('Capture', { mode: 'voice' });
  await preview.saveScreenshot('capture-microphone-denied');
  await page.getByLabel('Your idea').fill('Ramp-up sets beat stretching. '.repeat(340));
  await preview.saveScreenshot('capture-too-long');

  await page.getByLabel('Your idea').fill('Why I stopped maxing out every Friday');
  await preview.pressButton('Close');
  await preview.pressButton('Keep as a draft');
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await preview.saveScreenshot('capture-draft-banner');
  await preview.pressButton('Finish it');
  await preview.saveScreenshot('capture-draft-restored');
});

test('holding the record dot', async ({ page, preview }) => {
  await preview.openApp({ seed: {} });
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await preview.saveScreenshot('ideas-empty');
  await page.evaluate(() =>
    Object.assign(window.preview.device.system.permissionStatuses, {
      microphone: 'granted',
      speechRecognition: 'granted',
    }),
  );
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Record an idea', exact: true }).last().hover();
  await page.mouse.down();
  await waitForDuration(page, 3500);
  await preview.saveScreenshot('capture-holding');
  await page.mouse.up();
  await expect(page.getByText('Sound right?')).toBeVisible();
  await expect(page.getByText('Your unsaved idea')).toBeHidden();
});

test('a transcription and a recording that fail', async ({ page, preview }) => {
  await preview.openApp({ seed: {}, screenName: 'Capture', params: { mode: 'voice' } });
  await waitForDuration(page, 1000);
  // The preview logs the errors that the next steps cause on purpose.
  page.removeAllListeners('console');
  await page.evaluate(() => {
    const { audioRecorder, speechTranscriber } = window.preview.runtime.services;
    speechTranscriber.transcribeFile = () => Promise.reject(new Error('The recognizer stopped'));
    audioRecorder.startRecording = () => Promise.reject(new Error('The audio session is in use'));
  });
  await preview.pressButton('Stop recording');
  await expect(page.getByText('Couldn’t transcribe')).toBeVisible();
  await preview.saveScreenshot('capture-transcription-failed');

  await preview.pressButton('Redo');
  await preview.pressButton('Start over');
  await preview.saveScreenshot('capture-recording-failed');

  await page.evaluate(() => (window.preview.device.system.permissionStatuses.speechRecognition = 'denied'));
  await preview.pressButton('Start recording');
  await preview.saveScreenshot('capture-speech-denied');
});
