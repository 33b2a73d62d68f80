import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { createSampleReviewLink, SAMPLE_COMMENTS } from './support/createSampleReviewLink.ts';
import { test as previewTest } from './support/previewTest.ts';

const DAY_MS = 24 * 3_600_000;
const MAX_PAGE_BYTE_COUNT = 50_000;
const VIEWPORTS = { desktop: { width: 1300, height: 820 }, phone: { width: 375, height: 667 } };

const test = previewTest.extend({
  // Depending on `preview` makes a console error, such as a violation of the content security policy, fail the test.
  openLink: async ({ page, server, preview: _preview }, provideFixture) => {
    server.clock.setCurrentTime(new Date());
    await provideFixture(async (options) => {
      const link = await createSampleReviewLink(server, options);
      await page.goto(link.url);
      return link;
    });
  },
});

const getTextField = (page) => page.getByRole('textbox', { name: 'Comment' });
const getNameField = (page) => page.getByRole('textbox', { name: /name/i });
const getSendButton = (page) => page.getByRole('button', { name: /^Comment at/ });
const getVideo = (page) => page.locator('video');
/** The page polls when its tab becomes visible, so a test need not wait for the timer. */
const triggerPoll = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function sendComment(page, text) {
  await getTextField(page).fill(text);
  await getNameField(page).fill('Sam');
  await getSendButton(page).click();
}

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => ({ id, targets: nodes.map((node) => node.html) }));
}

for (const [layoutName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${layoutName}`, () => {
    test.use({ viewport });

    test('adds a comment at the current time', async ({ page, openLink }) => {
      const link = await openLink();
      await page.getByRole('slider', { name: 'Timeline' }).fill('5000');
      await sendComment(page, 'Hold this longer');
      await expect(page.getByRole('listitem')).toContainText(/Sam\s+0:05.*Hold this longer/s);
      expect((await link.readLink()).comments).toMatchObject([{ authorName: 'Sam', outputMs: 5000 }]);
    });

    test('seeks to a clicked comment', async ({ page, openLink }) => {
      await openLink({ comments: SAMPLE_COMMENTS });
      await page.getByText('Show the plates').click();
      await expect(getVideo(page)).toHaveJSProperty('currentTime', 14);
    });

    test('seeks to a clicked marker', async ({ page, openLink }) => {
      await openLink({ comments: SAMPLE_COMMENTS });
      await page.locator('.marker').last().click();
      await expect(getVideo(page)).toHaveJSProperty('currentTime', 27);
    });

    test('keeps the video and the form in view with many long comments', async ({ page, openLink }) => {
      await openLink({ comments: Array(12).fill({ authorName: 'N'.repeat(80), text: 'a'.repeat(2000), outputMs: 0 }) });
      await expect(getVideo(page)).toBeInViewport({ ratio: 1 });
      await expect(getSendButton(page)).toBeInViewport({ ratio: 1 });
    });

    test('has no axe violations without comments', async ({ page, openLink }) => {
      await openLink();
      await expect(page.getByText('No comments yet')).toBeVisible();
      expect(await listViolations(page)).toEqual([]);
    });

    test('has no axe violations with comments, a decision and an error', async ({ page, preview, openLink }) => {
      await openLink({ comments: SAMPLE_COMMENTS });
      await getNameField(page).fill('Sam');
      await preview.pressButton('Approve');
      await expect(page.getByText('Sam approved this cut')).toBeVisible();
      await preview.pressButton('Jump to 0:05');
      await getSendButton(page).click();
      await expect(page.getByRole('alert')).toHaveText('Write your comment first.');
      expect(await listViolations(page)).toEqual([]);
    });

    test('has no axe violations when the link has expired', async ({ page, server, openLink }) => {
      await openLink();
      server.clock.advanceTime(30 * DAY_MS);
      await page.reload();
      await expect(page.getByRole('heading')).toHaveText('This link has expired');
      expect(await listViolations(page)).toEqual([]);
    });
  });
}

test('loads under 50 KB before fonts and video', async ({ page, openLink }) => {
  const bodyPromises = [];
  page.on('response', (response) => {
    if (!['font', 'media'].includes(response.request().resourceType())) bodyPromises.push(response.body());
  });
  await openLink({ comments: SAMPLE_COMMENTS });
  expect(Buffer.concat(await Promise.all(bodyPromises)).length).toBeLessThan(MAX_PAGE_BYTE_COUNT);
});

test('shows markup in a comment as text', async ({ page, openLink }) => {
  await openLink();
  await sendComment(page, '<b>bold</b> & <img src="x">');
  await expect(page.getByRole('listitem')).toContainText('<b>bold</b> & <img src="x">');
});

test('remembers the name for another link', async ({ page, openLink }) => {
  await openLink();
  await sendComment(page, 'Nice');
  await expect(getTextField(page)).toHaveValue('');
  await openLink();
  await expect(getNameField(page)).toHaveValue('Sam');
});

test('keeps the text when sending fails', async ({ page, openLink }) => {
  await openLink();
  await page.route('**/comments', (route) => route.abort());
  await sendComment(page, 'Hold this longer');
  await expect(page.getByRole('alert')).toContainText('That didn’t send');
  await expect(getTextField(page)).toHaveValue('Hold this longer');
});

test('makes one comment when a send is retried after a lost response', async ({ page, openLink }) => {
  const link = await openLink();
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendComment(page, 'Hold this longer');
  await expect(page.getByRole('alert')).toBeVisible();
  await getSendButton(page).click();
  await expect(getTextField(page)).toHaveValue('');
  expect((await link.readLink()).comments).toHaveLength(1);
});

test('names the limit of a comment that is too long', async ({ page, openLink }) => {
  await openLink();
  await sendComment(page, 'a'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('That’s 2,001 characters. Keep it to 2,000.');
});

test('asks for a name before a decision', async ({ page, preview, openLink }) => {
  await openLink();
  await preview.pressButton('Approve');
  await expect(page.getByRole('alert')).toContainText('Add your name');
  await expect(getNameField(page)).toBeFocused();
});

test('sends unsent text with a change request', async ({ page, preview, openLink }) => {
  const link = await openLink();
  await getNameField(page).fill('Sam');
  await getTextField(page).fill('Make it shorter');
  await preview.pressButton('Request changes');
  await expect(page.getByText('Sam requested changes')).toBeVisible();
  expect((await link.readLink()).comments).toMatchObject([{ text: 'Make it shorter' }]);
});

test('seeks and comments by keyboard', async ({ page, openLink }) => {
  await openLink();
  for (const key of ['ArrowRight', 'ArrowRight', ...Array(7).fill('Tab')]) await page.keyboard.press(key);
  await page.keyboard.type('Cut here');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Sam\n');
  await expect(page.getByRole('listitem')).toContainText(/Sam\s+0:02.*Cut here/s);
});

test('plays with the space key', async ({ page, openLink }) => {
  await openLink();
  await page.keyboard.press('Space');
  await expect(getSendButton(page)).not.toHaveText('Comment at 0:00');
});

test('pauses when the reviewer starts a comment', async ({ page, preview, openLink }) => {
  await openLink();
  await preview.pressButton('Play');
  await getTextField(page).focus();
  await expect(getVideo(page)).toHaveJSProperty('paused', true);
});

test('shows another reviewer’s comment without a reload', async ({ page, openLink }) => {
  const link = await openLink();
  await link.addComment(SAMPLE_COMMENTS[1]);
  await triggerPoll(page);
  await expect(page.getByRole('listitem')).toContainText('Priya');
});

test('removes the video from an open page when the link is revoked', async ({ page, openLink }) => {
  const link = await openLink();
  await link.revokeLink();
  await triggerPoll(page);
  await expect(page.getByRole('heading', { name: 'This link was turned off' })).toBeVisible();
});

test('keeps the text when the link is revoked while the reviewer writes', async ({ page, openLink }) => {
  const link = await openLink();
  await getTextField(page).fill('Hold');
  await link.revokeLink();
  await sendComment(page, 'Hold this longer');
  await expect(page.getByRole('alert')).toContainText('This link is no longer active');
  await expect(getTextField(page)).toHaveValue('Hold this longer');
});

test('says that an unknown link is not found', async ({ page, server }) => {
  await page.goto(`${server.url}/r/unknown`);
  await expect(page.getByRole('heading')).toHaveText('We can’t find this link');
});

test('works outside a secure context', async ({ page, server }) => {
  // Browsers trust a loopback origin, so the test server answers for another one.
  const origin = 'http://review.test';
  await page.route(`${origin}/**`, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(origin, server.url) });
    await route.fulfill({ response });
  });
  await page.goto((await createSampleReviewLink(server)).url.replace(server.url, origin));
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await sendComment(page, 'Hold this longer');
  await expect(page.getByRole('listitem')).toContainText('Hold this longer');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
