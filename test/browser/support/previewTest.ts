import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.ts';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/server/postgres.ts';
import { startServerWithFakes } from '../../../dev/server/startServerWithFakes.ts';

/** The first request makes the bundler build the app. */
const LOAD_TIMEOUT_MS = 200_000;
const ANIMATION_DURATION_MS = 700;
const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');

function createPreview(page, server, projectName) {
  const searchParams = new URLSearchParams({
    apiPort: new URL(server.url).port,
    outsideServicesPort: new URL(server.outsideServices.url).port,
  });
  const workbenchUrl = `${process.env.PREVIEW_URL}/?${searchParams}`;

  const openScreen = (screenName, params) =>
    page.evaluate(
      ([name, screenParams]) => window.preview.runtime.navigation.navigate(name, screenParams),
      [screenName, params],
    );

  /**
   * Starts the app on a new phone. Without `seed`, it is a new install. A seeded `account` is unknown
   * to the server, so the server is then unreachable; call `signIn` for a real session.
   */
  async function openApp({ seed, currentTime, screenName, params } = {}) {
    server.clock.setCurrentTime(currentTime ?? new Date());
    await page.addInitScript((setup) => (window.previewSetup = setup), { seed, currentTime });
    if (seed?.account) await page.route(`${server.url}/**`, (route) => route.abort());
    const bundleFailure = page
      .waitForResponse((response) => response.url().includes('.bundle') && !response.ok(), { timeout: 0 })
      .then(async (response) =>
        Promise.reject(new Error(`The preview failed to bundle: ${(await response.text()).slice(0, 1500)}`)),
      );
    const startupFailure = page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error));
    await page.goto(`${workbenchUrl}&device`, { waitUntil: 'commit' });
    await Promise.race([
      bundleFailure,
      startupFailure,
      page.waitForFunction(() => window.preview?.runtime.navigation.isReady(), null, { timeout: LOAD_TIMEOUT_MS }),
    ]);
    if (screenName) await openScreen(screenName, params);
  }

  async function saveScreenshot(name) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, projectName, `${name}.png`) });
  }

  return {
    workbenchUrl,
    openApp,
    openScreen,
    saveScreenshot,
    signIn: (tier) => page.evaluate((paidTier) => window.preview.signIn(paidTier), tier),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
  };
}

/** Adds `server`, the real server with fakes on a temporary database, and `preview`. A console error fails the test. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const databaseUrl = await createTemporaryDatabase();
      const clock = createFakeClock();
      const server = await startServerWithFakes({ databaseUrl, overrides: { clock } });
      await provideFixture({ ...server, clock });
      await server.stop();
      await dropTemporaryDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  preview: async ({ page, server }, provideFixture, testInfo) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    page.on('console', (message) => {
      // Chromium logs every refused or failed request, which tests cause on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errorMessages.push(message.text());
    });
    // Without the bundler's sockets, editing a file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provideFixture(createPreview(page, server, testInfo.project.name));
    expect(errorMessages).toEqual([]);
  },
});
