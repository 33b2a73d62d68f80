import { expect } from '@playwright/test';
import { buildCut } from '../../dev/fakes/records/buildCut.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildScript, buildScriptedIdea, buildScriptVersion } from '../../dev/fakes/records/buildScript.ts';
import { buildTake, buildTranscript } from '../../dev/fakes/records/buildTake.ts';
import { SAMPLE_PATHS } from '../../dev/fakes/records/samplePaths.ts';
import { test } from '../browser/support/previewTest.ts';
import { moveIdeasToReadOnlyBrand } from './moveIdeasToReadOnlyBrand.ts';

function openScreen(preview, screenName, idea) {
  const params = { ideaId: idea.id, scriptId: idea.scripts[0].id };
  return preview.openApp({ seed: { ideas: [idea] }, currentTime: '2027-01-20T11:00:00.000Z', screenName, params });
}

/** Changes the phone as Settings would, and returns to the app. */
function changeDevice(page, changes) {
  return page.evaluate(({ availableByteCount = 64e9, isCameraAvailable = true, ...permissionStatuses }) => {
    const { system, disk, camera } = window.preview.device;
    Object.assign(system.permissionStatuses, permissionStatuses);
    disk.availableByteCount = availableByteCount;
    camera.isAvailable = isCameraAvailable;
    system.isInForeground.setValue(true);
  }, changes);
}

async function rehearseWithOutcome(page, recognitionOutcome) {
  await page.evaluate((outcome) => {
    window.preview.runtime.services.liveSpeechRecognizer.recognizeSpeech = () => Promise.resolve(outcome);
  }, recognitionOutcome);
  await page.getByRole('button', { name: /^(Rehearse|Resume) script/ }).click();
}

test('recording a take', async ({ page, preview }) => {
  await openScreen(preview, 'Teleprompter', buildScriptedIdea().idea);
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  await preview.saveScreenshot('teleprompter-ready');

  await preview.pressButton('Start recording');
  await preview.saveScreenshot('teleprompter-countdown');
  await expect(page.getByLabel(/Beat [23] of 5/)).toBeVisible({ timeout: 20_000 });
  await preview.saveScreenshot('teleprompter-recording');

  await preview.pressButton('Show Cue Notes');
  await preview.pressButton('Next cue');
  await preview.saveScreenshot('teleprompter-cue-notes');

  await page.evaluate(() => {
    const { files } = window.preview.runtime.services;
    const { moveFile } = files;
    window.deferredMove = Promise.withResolvers();
    files.moveFile = (...parameters) => window.deferredMove.promise.then(() => moveFile(...parameters));
    window.preview.device.camera.interruptRecording();
  });
  await preview.saveScreenshot('teleprompter-saving');
  await page.evaluate(() => window.deferredMove.resolve());
  await expect(page.getByText('This take was interrupted')).toBeVisible({ timeout: 20_000 });
  await preview.saveScreenshot('takes-interrupted');

  await preview.pressButton('More');
  await preview.pressButton('Delete Take 1');
  await expect(page.getByText('No takes yet')).toBeVisible();
  await preview.saveScreenshot('takes-empty');
});

test('a recording near its limit that fails', async ({ page, preview }) => {
  await openScreen(preview, 'Teleprompter', buildScriptedIdea().idea);
  await preview.pressButton('Start recording');
  await expect(page.getByRole('button', { name: 'Stop recording' })).toBeVisible();
  await page.evaluate(() => {
    const { device, runtime } = window.preview;
    device.system.clock.advanceTime(582_000);
    runtime.services.errorReporter.reportError = () => undefined;
    runtime.services.files.moveFile = () => Promise.reject(new Error('moveFile failed'));
  });
  await preview.saveScreenshot('teleprompter-near-limit');
  await preview.pressButton('Stop recording');
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  await preview.saveScreenshot('teleprompter-recording-failed');
});

test('following the voice', async ({ page, preview }) => {
  const script = buildScript();
  const take = buildTake(script, { transcript: { ...buildTranscript(), wordsPerMinute: 165 } });
  await openScreen(preview, 'Teleprompter', buildIdea({ scripts: [script], takes: [take] }));
  await expect(page.getByText('Your pace')).toBeVisible();
  await preview.saveScreenshot('teleprompter-measured-pace');

  await page.getByRole('radio', { name: 'Follow voice' }).click();
  await preview.pressButton('Start recording');
  await expect(page.getByLabel(/Beat [23] of 5/)).toBeVisible({ timeout: 30_000 });
  await preview.saveScreenshot('teleprompter-follow-voice');

  await page.evaluate(() => window.preview.device.audio.liveRecognition.stopRecognition());
  await preview.saveScreenshot('teleprompter-follow-voice-stopped');
});

test('a voice that cannot be followed', async ({ page, preview }) => {
  await openScreen(preview, 'Teleprompter', buildScriptedIdea().idea);
  await page.evaluate(() => {
    window.preview.runtime.services.liveSpeechRecognizer.recognizeSpeech = ({ onWords }) =>
      new Promise(() => {
        onWords(['banana']);
      });
  });
  await page.getByRole('radio', { name: 'Follow voice' }).click();
  await preview.pressButton('Rehearse script');
  await expect(page.getByText('Stuck? Drag the text up')).toBeVisible({ timeout: 20_000 });
  await preview.saveScreenshot('teleprompter-follow-voice-waiting');
});

test('unavailable speech recognition', async ({ page, preview }) => {
  const { idea, script } = buildScriptedIdea();
  await openScreen(preview, 'Teleprompter', { ...idea, takes: [buildTake(script)] });
  await page.getByRole('radio', { name: 'Follow voice' }).click();
  await rehearseWithOutcome(page, 'unsupportedLocale');
  await preview.saveScreenshot('teleprompter-follow-voice-unsupported');
  await preview.pressButton('Pause script');
  await page.getByRole('radio', { name: 'Follow voice' }).click();
  await rehearseWithOutcome(page, 'permissionDenied');
  await preview.saveScreenshot('teleprompter-follow-voice-denied');

  await page.evaluate(() => {
    window.preview.runtime.services.speechTranscriber.transcribeFile = () =>
      Promise.resolve({ status: 'unavailable', reason: 'modelNotInstalled' });
  });
  await preview.pressButton('Show 1 take');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 30_000 });
  await preview.saveScreenshot('takes-not-checked');
});

test('long text and problems', async ({ page, preview }) => {
  const beat = {
    id: crypto.randomUUID(),
    cueText: '',
    spokenText: 'I added [your number] pounds — counterintuitively — by stretching less than everyone else at my gym.',
    overlayText: 'Stretch less, lift more',
  };
  const script = buildScript({ currentVersion: buildScriptVersion({ beats: [beat] }) });
  await openScreen(preview, 'Teleprompter', buildIdea({ scripts: [script], takes: [buildTake(script)] }));
  await preview.pressButton('Adjust text size');
  await page.evaluate(() =>
    window.preview.runtime.store.updateValue('teleprompterSettings', (settings) => {
      settings.fontSize = 48;
    }),
  );
  await changeDevice(page, { availableByteCount: 400e6 });
  await preview.saveScreenshot('teleprompter-large-text-low-storage');

  await preview.pressButton('Show Cue Notes');
  await changeDevice(page, { availableByteCount: 100e6 });
  await preview.saveScreenshot('teleprompter-long-cue-no-storage');

  await changeDevice(page, { camera: 'denied' });
  await preview.saveScreenshot('teleprompter-camera-denied');
  await changeDevice(page, { camera: 'granted', microphone: 'denied' });
  await preview.saveScreenshot('teleprompter-microphone-denied');

  // The app reports a camera failure, and a reported error would fail the test.
  await page.evaluate(() => (window.preview.runtime.services.errorReporter.reportError = () => undefined));
  await changeDevice(page, { microphone: 'granted', isCameraAvailable: false });
  await preview.saveScreenshot('teleprompter-camera-failed');
});

test('take list', async ({ page, preview }) => {
  const script = buildScript();
  const numberMismatches = [{ beatIndex: 3, scriptText: 'four', spokenText: 'forty' }];
  const takes = [
    { videoPath: 'documents/removed.mov' },
    { hasAudio: false },
    {
      durationMs: 19_000,
      transcript: buildTranscript({ beatStatuses: ['spoken', 'spoken', 'partial', 'missing', 'missing'] }),
    },
    { durationMs: 54_000, transcript: buildTranscript({ numberMismatches }) },
    { durationMs: 30_667 },
  ].map((overrides, index) =>
    buildTake(script, {
      takeNumber: index + 1,
      thumbnailPath: SAMPLE_PATHS[`portrait${((4 - index) % 3) + 1}`],
      ...overrides,
    }),
  );
  await openScreen(preview, 'Takes', buildIdea({ scripts: [{ ...script, selectedTakeId: takes[4].id }], takes }));
  await expect(page.getByRole('radio', { name: /^Take 5.*Best take/ })).toBeVisible({ timeout: 30_000 });
  await preview.saveScreenshot('takes');

  for (const [takeName, screenshotName] of [
    ['Take 3', 'takes-stopped-early'],
    ['Take 2', 'takes-no-sound'],
    ['Take 1', 'takes-video-removed'],
  ]) {
    await page.getByRole('radio', { name: takeName }).click();
    await preview.saveScreenshot(screenshotName);
  }
});

test('a long take list, and importing', async ({ page, preview }) => {
  const script = buildScript();
  const takes = Array.from({ length: 120 }, (_, index) =>
    buildTake(script, { takeNumber: index + 1, thumbnailPath: SAMPLE_PATHS[`portrait${(index % 3) + 1}`] }),
  );
  const idea = buildIdea({ scripts: [{ ...script, selectedTakeId: takes[59].id }], takes });
  await preview.openApp({ seed: { ideas: [idea] } });
  await page.evaluate(() => {
    const { photoLibrary, speechTranscriber } = window.preview.runtime.services;
    photoLibrary.pickVideo = () => Promise.withResolvers().promise;
    speechTranscriber.transcribeFile = () => Promise.withResolvers().promise;
  });
  await preview.openScreen('Takes', { ideaId: idea.id, scriptId: script.id });
  await expect(page.getByRole('radio', { name: /^Take 60,/ })).toBeInViewport();
  await preview.saveScreenshot('takes-many-checking');

  await preview.pressButton('More');
  await preview.pressButton('Import from Photos');
  await preview.saveScreenshot('takes-importing');
});

test('reshooting a beat', async ({ page, preview }) => {
  const script = buildScript();
  const transcript = buildTranscript({
    beatStatuses: ['spoken', 'missing', 'spoken', 'reworded', 'partial'],
    numberMismatches: [{ beatIndex: 2, scriptText: 'three', spokenText: 'six' }],
  });
  const take = buildTake(script, { transcript, thumbnailPath: SAMPLE_PATHS.portrait3 });
  const reshootTarget = { originalTakeId: take.id, beatIndex: 1 };
  const reshoot = buildTake(script, { reshootTarget, durationMs: 6000, thumbnailPath: SAMPLE_PATHS.portrait2 });
  const cut = buildCut(take, { clips: [take, reshoot].flatMap((clipTake) => buildCut(clipTake).clips) });
  await openScreen(preview, 'Takes', buildIdea({ scripts: [script], takes: [take, reshoot], cuts: [cut] }));
  await preview.pressButton('Reshoot a beat');
  await preview.saveScreenshot('reshoot-beats');

  await preview.pressButton('Reshoot beat 3');
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  await preview.saveScreenshot('reshoot-camera');

  await preview.pressButton('Close');
  await moveIdeasToReadOnlyBrand(page);
  await preview.saveScreenshot('reshoot-beats-read-only');
  await preview.pressButton('Back');
  await preview.saveScreenshot('takes-read-only');
});
