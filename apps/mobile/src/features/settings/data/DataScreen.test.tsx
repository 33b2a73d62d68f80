import { exportAccountRoute } from '@creator/contracts/accountApi';
import { revokeReviewLinkRoute } from '@creator/contracts/reviewApi';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../../dev/fakes/records/buildAccount.ts';
import { buildIdea } from '../../../../../../dev/fakes/records/buildIdea.ts';
import { buildScheduledPost } from '../../../../../../dev/fakes/records/buildPost.ts';
import { createTestRuntime } from '../../../../test/createTestRuntime.ts';
import { pressButton } from '../../../../test/pressButton.ts';
import { renderApp } from '../../../../test/renderApp.tsx';

async function openDataScreen(seed) {
  const idea = buildIdea();
  const context = createTestRuntime({ seed: { ideas: [idea], ...seed } });
  context.device.disk.files.set(`documents/ideas/${idea.id}/memo.m4a`, new Uint8Array(1));
  await renderApp(context.runtime, 'Data');
  return { ...context, idea };
}

describe('export', () => {
  async function readExport({ disk, sharing }) {
    await pressButton(/Export my data/);
    await waitFor(() => expect(sharing.sharedFilePaths).toHaveLength(1));
    return JSON.parse(new TextDecoder().decode(disk.files.get(sharing.sharedFilePaths[0])));
  }

  it('shares the library and the server data', async () => {
    const { api, device, idea } = await openDataScreen({ account: buildAccount() });
    const serverData = { users: [{ email: 'maya@example.com' }] };
    api.stubResponse(exportAccountRoute, serverData);
    expect(await readExport(device)).toMatchObject({ library: { ideas: [idea] }, serverData });
  });

  it('needs no account', async () => {
    const { device, idea } = await openDataScreen();
    expect(await readExport(device)).toMatchObject({ library: { ideas: [idea] }, serverData: null });
  });

  it('asks before leaving out server data that did not load', async () => {
    const { device } = await openDataScreen({ account: buildAccount() });
    await readExport(device);
    expect(device.system.shownDialogs).toMatchObject([{ title: 'Export only your library?' }]);
  });
});

describe('deleting local data', () => {
  async function deleteData() {
    await pressButton(/Delete data on this iPhone/);
    await pressButton('Delete data');
  }

  it('leaves only the free counts on the phone, also offline', async () => {
    const { device } = await openDataScreen({
      account: buildAccount(),
      lifetimeCounts: { ideaCount: 5, firstCutCount: 1 },
    });
    device.system.isOnline.setValue(false);
    await deleteData();
    await screen.findByRole('button', { name: 'Get started' });
    expect([...device.disk.values.keys(), ...device.disk.files.keys()]).toEqual(['lifetimeCounts']);
  });

  it('reports no error while every tab is mounted', async () => {
    const { runtime, device } = await openDataScreen({ account: buildAccount({ tier: 'studio' }) });
    await pressButton('Back');
    for (const tabName of ['Ideas', 'Calendar', 'Insights', 'Settings']) {
      runtime.navigation.navigate('Tabs', { screen: tabName });
      await screen.findByRole('tab', { name: new RegExp(tabName), selected: true });
    }
    await pressButton('Export or delete data');
    await deleteData();
    await screen.findByRole('button', { name: 'Get started' });
    expect(device.system.reportedErrors).toEqual([]);
  });

  it('is unavailable offline while a post is scheduled', async () => {
    const { device } = await openDataScreen({ account: buildAccount(), posts: [buildScheduledPost()] });
    device.system.isOnline.setValue(false);
    await pressButton(/Delete data on this iPhone/);
    expect(await screen.findByRole('button', { name: 'Delete data' })).toBeDisabled();
  });

  it('deletes nothing when the server does not confirm a cancellation', async () => {
    const { store } = await openDataScreen({ account: buildAccount(), posts: [buildScheduledPost()] });
    await deleteData();
    await screen.findByText('Not deleted yet');
    expect(store.getState().ideas.size).toBe(1);
  });

  it('warns about posts that another account scheduled', async () => {
    const { device } = await openDataScreen({
      account: buildAccount(),
      posts: [buildScheduledPost({ userId: crypto.randomUUID() })],
    });
    await deleteData();
    await waitFor(() => expect(device.system.shownDialogs.at(-1).title).toBe('Some of it can’t be cancelled'));
  });

  it('sends the unsent revocation of a deleted idea’s review link', async () => {
    const { runtime, store, api } = await openDataScreen({ account: buildAccount() });
    const reviewLinkId = crypto.randomUUID();
    runtime.requestQueue.enqueueRequest(reviewLinkId, { type: 'revokeReviewLink', reviewLinkId });
    await waitFor(() => expect(store.getState().requestProgress.size).toBe(0));
    api.stubResponse(revokeReviewLinkRoute, { reviewLink: null });
    await deleteData();
    await screen.findByRole('button', { name: 'Get started' });
    expect(api.listRequests(revokeReviewLinkRoute)[0].params).toEqual({ reviewLinkId });
  });
});
