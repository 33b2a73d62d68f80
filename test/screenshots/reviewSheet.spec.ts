import { expect } from '@playwright/test';
import { copyCutEdit } from '../../apps/mobile/src/domain/cut.ts';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { buildReviewComment, buildReviewLink } from '../../dev/fakes/records/buildReviewLink.ts';
import { SAMPLE_COMMENTS } from '../browser/support/createSampleReviewLink.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveRecord, setOnline } from './previewState.ts';

const EDITOR_TIMEOUT_MS = 60_000;
const SAMPLE_TAKE_DURATION_MS = 30_700;
const WORDS = [
  { text: 'Empty', startMs: 13_600, endMs: 13_900, beatIndex: 2 },
  { text: 'bar', startMs: 13_900, endMs: 14_400, beatIndex: 2 },
];

const pauseCut = (page) =>
  page.getByRole('button', { name: 'Pause', exact: true }).click({ timeout: EDITOR_TIMEOUT_MS });

function updateRecord(page, collectionName, id, changes) {
  return page.evaluate(
    ([name, recordId, fields]) =>
      window.preview.runtime.store.updateRecord(name, recordId, (record) => void Object.assign(record, fields)),
    [collectionName, id, changes],
  );
}

test('creating and revoking a review link', async ({ page, preview }) => {
  const { idea, cut } = buildExportedIdea();
  await preview.openApp({
    seed: { ideas: [idea] },
    screenName: 'FirstCut',
    params: { ideaId: idea.id, cutId: cut.id },
  });
  await pauseCut(page);
  await preview.pressButton('Review link');
  await preview.saveScreenshot('review-locked');

  await preview.signIn('studio');
  await preview.saveScreenshot('review-introduction');

  await page.evaluate(() => {
    const { uploader } = window.preview.runtime.services;
    const { uploadFile } = uploader;
    uploader.uploadFile = ({ onProgress }) => {
      uploader.uploadFile = uploadFile;
      onProgress(0.42);
      return new Promise((resolve) => (window.resolveUpload = resolve));
    };
  });
  await setOnline(page, false);
  await preview.pressButton('Create review link');
  await preview.saveScreenshot('review-offline');
  await preview.openScreen('Outbox');
  await preview.saveScreenshot('review-outbox');
  await preview.pressButton('Back');

  await setOnline(page, true);
  await expect(page.getByText('42%')).toBeVisible();
  await preview.saveScreenshot('review-uploading');

  const body = JSON.stringify({ code: 'internal', message: 'Request failed' });
  await page.evaluate((result) => window.resolveUpload(result), { status: 'responded', statusCode: 500, body });
  await preview.saveScreenshot('review-upload-failed');

  await preview.pressButton('Try again');
  await expect(page.getByText('Review link is live')).toBeVisible();
  await preview.saveScreenshot('review-no-comments');

  await setOnline(page, false);
  await preview.pressButton('Link options');
  await preview.pressButton('Turn off link');
  await preview.pressButton('Turn off');
  await preview.saveScreenshot('review-revocation-queued');

  await setOnline(page, true);
  await expect(page.getByText('Review link is off')).toBeVisible();
  await preview.saveScreenshot('review-revoked');
});

test('reading review comments', async ({ page, preview }) => {
  const { idea, cut, cutExport } = buildExportedIdea();
  const reference = { ideaId: idea.id, cutId: cut.id };
  const analysis = {
    takeId: idea.takes[0].id,
    transcriptStatus: 'transcribed',
    wordsPath: 'documents/words.json',
    waveformPath: 'documents/waveform.json',
  };
  idea.takes[0].durationMs = SAMPLE_TAKE_DURATION_MS;
  cut.clips[0].sourceRange.endMs = SAMPLE_TAKE_DURATION_MS;
  cut.clips[0].removedRanges = [
    { startMs: 29_000, endMs: SAMPLE_TAKE_DURATION_MS, reason: 'pause', isRestored: false },
  ];
  cut.takeAnalyses = [analysis];
  cutExport.edit = copyCutEdit(cut);
  const comments = SAMPLE_COMMENTS.map((comment, index) =>
    buildReviewComment({ ...comment, createdAt: `2027-01-21T1${index}:00:00.000Z` }),
  );
  const link = buildReviewLink({ ...reference, cutExportId: cutExport.id, comments, readUntil: comments[1].createdAt });
  const seed = { ideas: [idea], reviewLinks: [link], account: buildAccount({ tier: 'studio' }) };
  await preview.openApp({ seed, currentTime: '2027-01-21T12:20:00Z' });
  await page.evaluate(
    async ([{ wordsPath, waveformPath }, words]) => {
      const { files } = window.preview.runtime.services;
      await files.writeText(wordsPath, JSON.stringify(words));
      await files.writeText(
        waveformPath,
        JSON.stringify(Array.from({ length: 90 }, (_, index) => Math.sin(index) ** 2)),
      );
    },
    [analysis, WORDS],
  );
  await preview.openScreen('FirstCut', reference);
  await pauseCut(page);
  await preview.saveScreenshot('review-unread');

  await preview.pressButton('Comments, 1 new');
  await preview.saveScreenshot('review-comments');
  await page.getByRole('button', { name: /^Priya/ }).click();
  await preview.saveScreenshot('review-comment-selected');

  const decision = { status: 'changesRequested', authorName: 'Priya', createdAt: comments[2].createdAt };
  cut.clips[0].removedRanges.unshift({ startMs: 4000, endMs: 7000, reason: 'manual', isRestored: false });
  await updateRecord(page, 'ideas', idea.id, { cuts: [cut] });
  await updateRecord(page, 'reviewLinks', link.id, { decision });
  await page.getByRole('button', { name: /^Priya/ }).click();
  await preview.saveScreenshot('review-edited-cut');
  await preview.pressButton('Done');
  await preview.saveScreenshot('review-outdated-link');

  await preview.pressButton('Close');
  const authorName = 'Maximiliane Featherstonehaugh-Cholmondeley';
  const expiredLink = buildReviewLink({
    ...link,
    id: crypto.randomUUID(),
    createdAt: '2027-01-21T12:05:00.000Z',
    expiresAt: '2027-01-21T12:10:00.000Z',
    decision: { ...decision, status: 'approved', authorName },
    comments: [buildReviewComment({ authorName, text: `See https://example.com/${'a'.repeat(40)}` })],
  });
  await saveRecord(page, 'reviewLinks', expiredLink);
  await preview.pressButton('Review link');
  await preview.saveScreenshot('review-expired-with-earlier-link');

  const manyComments = Array.from({ length: 500 }, (_, index) => buildReviewComment({ text: `Note ${index + 1}` }));
  await updateRecord(page, 'reviewLinks', expiredLink.id, { decision: null, comments: manyComments });
  await page.getByRole('button', { name: /Note 2$/ }).click();
  await preview.saveScreenshot('review-many-comments');
  expect(await page.getByRole('button', { name: /Note \d+$/ }).count()).toBeLessThan(30);
});
