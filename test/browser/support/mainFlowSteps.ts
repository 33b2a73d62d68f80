// The steps of the main flow, as a creator performs them. `app` is the page or frame that runs the app.
import { expect } from '@playwright/test';

const RENDER_TIMEOUT_MS = 180_000;

export const pressButton = (app, name) => app.getByRole('button', { name, exact: true }).click();
export const expectHeading = (app, name, options) =>
  expect(app.getByRole('heading', { name, exact: true })).toBeVisible(options);

export async function completeOnboarding(app) {
  await app.getByRole('button', { name: 'Get started' }).click({ timeout: RENDER_TIMEOUT_MS });
  await app.getByRole('radio', { name: 'Fitness' }).click();
  await pressButton(app, 'Continue with Fitness');
  await app.getByLabel('Your topics').fill('Barbell basics, gym myths');
  await pressButton(app, 'Continue');
  await expect(app.getByText('posts a week')).toBeVisible();
  await pressButton(app, 'Continue');
  await app.getByRole('radio', { name: 'Before editing' }).click();
  await pressButton(app, 'Build my week');
  await pressButton(app, 'Start my week');
}

export async function recordMemo(app) {
  await pressButton(app, 'Record an idea');
  await expect(app.getByText(/^0:0[2-9]$/)).toBeVisible();
  await pressButton(app, 'Stop recording');
  await expect(app.getByLabel('Transcript')).toHaveValue(/^Everyone at my gym/);
}

export async function recordTake(app) {
  await pressButton(app, 'Film it');
  await pressButton(app, 'Start recording');
  await expect(app.getByText(/^0:0[2-9]$/).last()).toBeVisible();
  await pressButton(app, 'Stop recording');
}

export async function exportFirstCut(app) {
  await pressButton(app, 'Make First Cut');
  await app.getByRole('button', { name: 'Export' }).click({ timeout: RENDER_TIMEOUT_MS });
  await expectHeading(app, 'Ready to post', { timeout: RENDER_TIMEOUT_MS });
}
