import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createCutFixture } from '../../../test/createCutFixture.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

async function openEditor(seed) {
  const fixture = await createCutFixture({ seed });
  await renderApp(fixture.runtime, 'FirstCut', fixture.reference);
  const expectRoute = (name) => waitFor(() => expect(fixture.runtime.navigation.getCurrentRoute().name).toBe(name));
  return { ...fixture, expectRoute, getExport: () => fixture.getIdeaCut().cut.exports[0] };
}

it('saves the export to Photos', async () => {
  const { device, getExport } = await openEditor();
  await pressButton('Export');
  await pressButton('Save to Photos');
  await screen.findByText('Saved to your camera roll');
  expect(device.sharing.savedVideoPaths).toEqual([getExport().videoPath]);
});

it('offers Settings when Photos access is denied', async () => {
  const { device } = await openEditor();
  device.system.permissionStatuses.photoLibrary = 'denied';
  await pressButton('Export');
  await pressButton('Save to Photos');
  await pressButton('Open Settings');
  expect(device.system.openedUrls).toEqual(['app-settings:']);
});

it('shares the export with its caption copied', async () => {
  const { device, getExport } = await openEditor();
  await pressButton('Export');
  await pressButton('Share');
  await screen.findByText('Caption copied, ready to paste');
  expect(device.sharing).toMatchObject({
    sharedFilePaths: [getExport().videoPath],
    clipboardText: 'Stop stretching before you lift.',
  });
});

it('leads from the export to "I posted this"', async () => {
  const { expectRoute } = await openEditor();
  await pressButton('Export');
  await pressButton('I posted this');
  await expectRoute('MarkPosted');
});

it('exports on a retry after space is freed', async () => {
  const { device } = await openEditor();
  device.disk.availableByteCount = 1_000_000;
  await pressButton('Export');
  await screen.findByText('Your iPhone is full');
  device.disk.availableByteCount = 1e9;
  await pressButton('Try again');
  expect(await screen.findByRole('heading', { name: 'Ready to post' })).toBeOnTheScreen();
});

it('exports and then opens Adapt for a Pro user', async () => {
  const { expectRoute } = await openEditor({ account: buildAccount({ tier: 'pro' }) });
  await pressButton('Adapt and post');
  await expectRoute('Adapt');
});

it('shows a free user the paywall instead of Adapt', async () => {
  const { expectRoute } = await openEditor();
  await pressButton('Adapt and post');
  await expectRoute('Paywall');
});

it('shows the paywall when the free First Cut was spent on another cut', async () => {
  const { expectRoute } = await openEditor({ lifetimeCounts: { ideaCount: 1, firstCutCount: 1 } });
  await pressButton('Export');
  await expectRoute('Paywall');
});
