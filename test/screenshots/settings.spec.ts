import { expect } from '@playwright/test';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrands } from '../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { buildLinkedAccount, buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { buildTake } from '../../dev/fakes/records/buildTake.ts';
import { SAMPLE_PATHS } from '../../dev/fakes/records/samplePaths.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveAccount, setOnline } from './previewState.ts';

const CURRENT_TIME = '2027-01-21T09:41:00';

const pressRow = (page, title) => page.getByRole('button', { name: title }).first().click();

const STUDIO_ACCOUNT = buildAccount({
  entitlement: {
    tier: 'studio',
    highestTier: 'studio',
    expiresAt: '2027-02-04T12:00:00.000Z',
    syncedAt: '2027-01-21T00:00:00.000Z',
  },
  generationUsage: { generationCount: 412, generationLimit: 1000, resetsAt: '2027-02-04T12:00:00.000Z' },
  referral: { code: 'MW7KQ24', referredCount: 4, hasEnteredCode: false },
  linkedAccounts: ['tiktok', 'instagram', 'youtube', 'x'].map((platform) =>
    buildLinkedAccount({ id: crypto.randomUUID(), platform, status: platform === 'youtube' ? 'expired' : 'active' }),
  ),
});

/** A published idea with an unused take and an older export, and the megabytes of its files. */
function buildStoredIdea(title, thumbnailPath, megabyteCount) {
  const video = buildExportedIdea({ title });
  const { idea, cut, cutExport } = video;
  const [takePath, unusedPath, exportPath, olderPath] = ['a', 'b', 'c', 'd'].map(
    (name) => `documents/ideas/${idea.id}/${name}.mp4`,
  );
  const olderExport = {
    ...cutExport,
    id: crypto.randomUUID(),
    videoPath: olderPath,
    edit: { ...cutExport.edit, isZoomEnabled: false },
  };
  return {
    idea: {
      ...idea,
      takes: [
        buildTake(idea.scripts[0], { videoPath: unusedPath, thumbnailPath: null }),
        { ...idea.takes[0], videoPath: takePath, thumbnailPath },
      ],
      cuts: [{ ...cut, exports: [olderExport, { ...cutExport, videoPath: exportPath }] }],
    },
    post: buildScheduledPost({
      source: buildPostSource(video),
      state: 'published',
      publishedAt: '2027-01-20T18:00:00.000Z',
    }),
    files: [
      [takePath, megabyteCount],
      [unusedPath, megabyteCount * 0.8],
      [exportPath, megabyteCount * 0.3],
      [olderPath, megabyteCount * 0.35],
    ],
  };
}

test('settings for a subscriber', async ({ page, preview }) => {
  const video = buildExportedIdea();
  const seed = {
    account: STUDIO_ACCOUNT,
    brands: buildBrands(3),
    ideas: [video.idea],
    posts: [buildScheduledPost({ source: buildPostSource(video) })],
  };
  await preview.openApp({ seed, currentTime: CURRENT_TIME, screenName: 'Tabs', params: { screen: 'Settings' } });
  await preview.saveScreenshot('settings');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('settings-end');

  await pressRow(page, 'Invite friends');
  await page.getByLabel('Your friend’s code').fill('bcd-2345');
  await preview.pressButton('Enter code');
  await preview.saveScreenshot('settings-referrals');
  await saveAccount(page, { ...STUDIO_ACCOUNT, referral: { code: 'MW7KQ24', referredCount: 0, hasEnteredCode: true } });
  await preview.saveScreenshot('settings-referrals-entered');
  await saveAccount(page, { ...STUDIO_ACCOUNT, referral: null });
  await preview.saveScreenshot('settings-referrals-failed');
  const heldRoute = Promise.withResolvers();
  await page.route('**/v1/referral*', heldRoute.resolve, { times: 1 });
  await preview.pressButton('Try again');
  await preview.saveScreenshot('settings-referrals-loading');
  await (await heldRoute.promise).abort();
  await preview.pressButton('Back');

  await pressRow(page, 'Export or delete data');
  await preview.saveScreenshot('settings-data');
  await pressRow(page, 'Delete my account');
  await preview.saveScreenshot('settings-delete-account');
  await preview.pressButton('Delete account');
  await preview.pressButton('Delete');
  await expect(page.getByText('Not deleted yet')).toBeVisible();
  await preview.saveScreenshot('settings-delete-account-failed');
  await preview.pressButton('Back');
  await pressRow(page, 'Delete data on this iPhone');
  await setOnline(page, false);
  await preview.saveScreenshot('settings-delete-local-offline');
  await preview.pressButton('Back');
  await preview.pressButton('Back');

  await preview.pressButton('Manage plan');
  await preview.saveScreenshot('settings-manage-plan-studio');
  const proEntitlement = { ...STUDIO_ACCOUNT.entitlement, tier: 'pro' };
  await saveAccount(page, { ...STUDIO_ACCOUNT, entitlement: proEntitlement });
  await preview.saveScreenshot('settings-manage-plan');
  await preview.pressButton('Close');

  await saveAccount(page, {
    ...STUDIO_ACCOUNT,
    entitlement: { ...proEntitlement, syncedAt: '2027-01-10T00:00:00.000Z' },
  });
  await preview.saveScreenshot('settings-unconfirmed-plan');
  await preview.pressButton('See plans');
  await preview.saveScreenshot('paywall-unconfirmed-plan');
  await preview.pressButton('Close');
  await saveAccount(page, { ...STUDIO_ACCOUNT, isSessionExpired: true });
  await preview.saveScreenshot('settings-session-expired');
});

test('settings without an account', async ({ page, preview }) => {
  const storedIdeas = [
    buildStoredIdea('Stop stretching before you lift', SAMPLE_PATHS.portrait1, 24),
    buildStoredIdea('The day I dropped 315', SAMPLE_PATHS.portrait2, 15),
  ];
  const seed = {
    ideas: storedIdeas.map(({ idea }) => idea),
    posts: storedIdeas.map(({ post }) => post),
    lifetimeCounts: { ideaCount: 2, firstCutCount: 1 },
  };
  await preview.openApp({ seed, currentTime: CURRENT_TIME });
  await page.evaluate(() => window.preview.device.disk.values.set('unreadable/preferences', '{').size);
  await preview.openScreen('Tabs', { screen: 'Settings' });
  await preview.saveScreenshot('settings-free-unreadable');

  await pressRow(page, 'Invite friends');
  await preview.saveScreenshot('settings-referrals-signed-out');
  await preview.pressButton('Back');

  await pressRow(page, 'Pace and platforms');
  await preview.pressButton('More posts');
  await preview.saveScreenshot('settings-profile-answer');
  await preview.pressButton('Save');

  await pressRow(page, 'Speech language');
  await preview.saveScreenshot('settings-speech');
  await page.evaluate(() => (window.preview.device.audio.speechModelStatus = 'downloadable'));
  await page.getByRole('radio', { name: 'English (UK)' }).click();
  await preview.saveScreenshot('settings-speech-download');
  await setOnline(page, false);
  await preview.saveScreenshot('settings-speech-offline');
  await setOnline(page, true);
  await page.evaluate(() => {
    window.preview.runtime.services.speechTranscriber.installSpeechModel = () => Promise.withResolvers().promise;
  });
  await preview.pressButton('Download');
  await preview.saveScreenshot('settings-speech-downloading');
  await page.evaluate(() => (window.preview.device.audio.speechModelStatus = 'unsupported'));
  await page.getByRole('radio', { name: 'English (Australia)' }).click();
  await preview.saveScreenshot('settings-speech-unsupported');
  await page.evaluate(() => {
    window.preview.runtime.services.speechTranscriber.getSpeechModelStatus = () => Promise.withResolvers().promise;
  });
  await page.getByRole('radio', { name: 'English (UK)' }).click();
  await preview.saveScreenshot('settings-speech-checking');
  await preview.pressButton('Back');

  await pressRow(page, 'Storage');
  await preview.saveScreenshot('settings-storage-empty');
  await preview.pressButton('Back');
  await page.evaluate(
    (files) => {
      for (const [path, megabyteCount] of files)
        window.preview.device.disk.files.set(path, new Uint8Array(megabyteCount * 1e6));
    },
    [...storedIdeas.flatMap(({ files }) => files), ['cache/ideas/filmstrip.jpg', 1.2]],
  );
  await pressRow(page, 'Storage');
  await expect(page.getByText('2 unused takes')).toBeVisible();
  await preview.saveScreenshot('settings-storage');
  await page.getByText('Deleting an idea frees').scrollIntoViewIfNeeded();
  await preview.saveScreenshot('settings-storage-end');

  await saveAccount(page, buildAccount({ isSessionExpired: true }));
  await preview.openScreen('SignIn', { reason: 'other' });
  await preview.saveScreenshot('sign-in-expired');
  await preview.pressButton('Close');

  // React logs the error that the next step causes on purpose.
  page.removeAllListeners('console');
  await preview.openScreen('ProfileAnswer');
  await preview.saveScreenshot('error-boundary');
});

test('storage while its files are listed', async ({ page, preview }) => {
  await preview.openApp({ seed: {} });
  // `listFiles` is synchronous and cannot be delayed, so the screenshot shows a copy of the DOM from its first call.
  await page.evaluate(() => {
    window.preview.runtime.services.files.listFiles = () => {
      window.loadingBody ??= document.body.cloneNode(true);
      return [];
    };
  });
  await preview.openScreen('Storage');
  await expect(page.getByText('Nothing to clean up')).toBeVisible();
  await page.evaluate(() => document.body.replaceWith(window.loadingBody));
  await preview.saveScreenshot('settings-storage-loading');
});
