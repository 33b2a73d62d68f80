import { expect } from '@playwright/test';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildScript, buildScriptedIdea, buildScriptVersion } from '../../dev/fakes/records/buildScript.ts';
import { buildTake } from '../../dev/fakes/records/buildTake.ts';
import { SAMPLE_PATHS } from '../../dev/fakes/records/samplePaths.ts';
import { test } from '../browser/support/previewTest.ts';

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
  const takes = [
    buildTake(script, { takeNumber: 1, durationMs: 19_000, thumbnailPath: SAMPLE_PATHS.portrait3, hasAudio: false }),
    buildTake(script, {
      takeNumber: 2,
      durationMs: 54_000,
      thumbnailPath: SAMPLE_PATHS.portrait2,
      source: 'photoLibrary',
    }),
    buildTake(script, { takeNumber: 3, durationMs: 30_667, createdAt: '2027-01-20T10:42:00.000Z' }),
  ];
  await openScreen(preview, 'Takes', buildIdea({ scripts: [{ ...script, selectedTakeId: takes[2].id }], takes }));
  await preview.pressButton('Play');
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
  await preview.pressButton('Pause');
  await preview.saveScreenshot('takes');

  await page.getByRole('radio', { name: 'Take 1' }).click();
  await preview.saveScreenshot('takes-no-sound');
});
