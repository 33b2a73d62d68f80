import { expect } from '@playwright/test';
import { test } from '../browser/support/previewTest.ts';

test('onboarding', async ({ page, preview }) => {
  await preview.openApp({ currentTime: '2027-01-18T09:41:00.000Z' });
  await preview.saveScreenshot('onboarding-welcome');

  await preview.pressButton('Get started');
  await preview.saveScreenshot('onboarding-niche-empty');
  await page.getByRole('radio', { name: 'Fitness' }).click();
  await preview.saveScreenshot('onboarding-niche');

  await preview.pressButton('Continue with Fitness');
  await preview.saveScreenshot('onboarding-topics-empty');
  await page.getByLabel('Your topics').fill('Barbell basics and lifting after 35, '.repeat(9));
  await preview.saveScreenshot('onboarding-topics-too-long');
  await page.getByLabel('Your topics').fill('Barbell basics, lifting after 35, gym myths');
  await preview.saveScreenshot('onboarding-topics');

  await preview.pressButton('Continue');
  await preview.saveScreenshot('onboarding-frequency');
  await page.getByRole('slider', { name: 'Posting pace' }).click({ position: { x: 10, y: 22 } });
  await expect(page.getByLabel('1 post a week')).toBeVisible();
  for (const name of ['TikTok', 'Reels', 'Shorts']) await page.getByRole('checkbox', { name }).click();
  await preview.saveScreenshot('onboarding-frequency-empty');
  await page.getByRole('checkbox', { name: 'TikTok' }).click();
  for (let count = 1; count < 5; count += 1) await preview.pressButton('More posts');

  await preview.pressButton('Continue');
  await page.getByRole('radio', { name: 'Before editing' }).click();
  await preview.saveScreenshot('onboarding-blocked-stage');

  await preview.pressButton('Build my week');
  await preview.saveScreenshot('onboarding-first-week');

  await preview.pressButton('Start my week');
  await preview.saveScreenshot('today-first-day');
});
