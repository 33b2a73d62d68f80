import { expect } from '@playwright/test';
import { createSampleReviewLink, SAMPLE_COMMENTS } from '../browser/support/createSampleReviewLink.ts';
import { test } from '../browser/support/previewTest.ts';

const HOUR_MS = 3_600_000;

for (const layoutName of ['phone', 'desktop']) {
  test(`the review page on a ${layoutName}`, async ({ page, preview, server }) => {
    const saveScreenshot = (stateName) => preview.saveScreenshot(`review-page-${layoutName}-${stateName}`);
    if (layoutName === 'desktop') await page.setViewportSize({ width: 1300, height: 820 });
    server.clock.setCurrentTime(new Date());
    const link = await createSampleReviewLink(server);
    const videoResponse = Promise.withResolvers();
    await page.route('**/video.mp4', (route) => videoResponse.promise.then(() => route.continue()), { times: 1 });
    await page.goto(link.url, { waitUntil: 'domcontentloaded' });
    await expect(page.locator('#player')).toContainClass('is-loading');
    await saveScreenshot('loading');
    videoResponse.resolve();
    await expect(page.locator('#player')).not.toContainClass('is-loading');
    await saveScreenshot('empty');

    for (const comment of SAMPLE_COMMENTS) {
      await link.addComment(comment);
      server.clock.advanceTime(0.7 * HOUR_MS);
    }
    await page.reload();
    await preview.pressButton('Jump to 0:14');
    await page.getByRole('textbox', { name: /name/i }).fill('Sam');
    await page.getByRole('textbox', { name: 'Comment' }).fill('Agree. A close-up would do it.');
    await saveScreenshot('comments');

    await page.route('**/comments', (route) => route.abort(), { times: 1 });
    await preview.pressButton('Comment at 0:14');
    await saveScreenshot('send-failed');

    await preview.pressButton('Approve');
    await expect(page.getByText('Sam approved this cut')).toBeVisible();
    await saveScreenshot('approved');

    const longName = 'Maximiliane Featherstonehaugh-Cholmondeley of Northside Physiotherapy';
    const longLink = await createSampleReviewLink(server, {
      title: 'Why your warm-up is quietly costing you ten kilos on every heavy squat, and what to do about it',
      brandName: longName,
      comments: [
        { authorName: longName, outputMs: 0, text: `See https://example.com/${'a'.repeat(90)}\n\nThanks!` },
        { authorName: 'ليلى', outputMs: 30_600, text: 'رائع، أحببت النهاية' },
        ...SAMPLE_COMMENTS,
      ],
    });
    await page.route('**/video.mp4', (route) => route.abort());
    await page.goto(longLink.url);
    await preview.pressButton('Request changes');
    await saveScreenshot('long-text-video-failed');

    server.clock.advanceTime(30 * 24 * HOUR_MS);
    await page.goto(link.url);
    await saveScreenshot('expired');
    await link.revokeLink();
    await page.reload();
    await saveScreenshot('revoked');
    await page.goto(`${server.url}/r/unknown`);
    await saveScreenshot('not-found');
  });
}
