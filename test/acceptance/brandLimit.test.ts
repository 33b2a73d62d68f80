import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBrand } from '../../apps/mobile/src/operations/brands/saveBrand.ts';
import { confirmPost } from '../../apps/mobile/src/operations/publishing/confirmPost.ts';
import { linkAccount } from '../../apps/mobile/src/operations/publishing/linkAccount.ts';
import { selectActiveBrand, selectBrands } from '../../apps/mobile/src/store/selectors.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildBrand, buildBrands } from '../../dev/fakes/records/buildBrand.ts';
import { buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { PUBLISH_WAIT_OPTIONS, setUpPublishing } from './support/setUpPublishing.ts';

const { createPhone, callServer, openConfirmScreen } = setUpPublishing();

async function addBrand(name) {
  await fireEvent.changeText(await screen.findByLabelText('Brand name'), name);
  await fireEvent.press(screen.getByRole('radio', { name: 'Pets' }));
  await fireEvent.changeText(await screen.findByLabelText('Your topics'), 'Puppy training');
  await pressButton('Create brand');
}

it('blocks a sixth brand with a message', async () => {
  const { runtime } = await createPhone({ tier: 'studio', seed: { brands: buildBrands(4) } });
  await renderApp(runtime, 'Brands');
  await pressButton('Add a brand');
  await addBrand('Good Dog');
  expect(await screen.findByText('5 brands is the limit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a brand' })).toBeDisabled();
});

it('refuses to store a sixth brand', async () => {
  const { runtime } = await createPhone({ tier: 'studio', seed: { brands: buildBrands(5) } });
  expect(await createBrand(runtime, buildBrand({ name: 'Good Dog' }))).toBe('limitReached');
});

it('upgrades a Pro user, and plans the new brand from its own topics', async () => {
  const { runtime, store } = await createPhone({ tier: 'pro' });
  await renderApp(runtime, 'Brands');
  await pressButton('Add a brand');
  await pressButton('Switch to Studio for $323.88 a year');
  await addBrand('Good Dog');
  await screen.findByText('2 of 5');
  expect(selectActiveBrand(store.getState()).weekPlans.at(-1).postSlots[0].prompt).toMatch(/puppy training/i);
});

it('keeps the extra brands, read-only, after a downgrade', async () => {
  const { runtime, store } = await createPhone({ tier: 'studio', seed: { brands: buildBrands(3) } });
  await callServer('outsideServices.appStore.refundPurchases', store.getState().account.userId);
  await renderApp(runtime, 'Brands');
  expect(await screen.findAllByRole('radio', { name: /Read-only/ })).toHaveLength(2);
});

describe('with a channel for each of two brands', () => {
  async function openConfirmScreenWithTwoBrands() {
    const phone = await openConfirmScreen();
    const { runtime, store, device } = phone;
    await device.account.deliverPurchase('creator_pipeline.studio.monthly', store.getState().account.userId);
    await waitFor(() => expect(store.getState().account.entitlement.tier).toBe('studio'));
    await createBrand(runtime, buildBrand({ name: 'Good Dog' }));
    const brandId = selectActiveBrand(store.getState()).id;
    device.account.platformUsername = `client${brandId.slice(0, 8)}`;
    const { linkedAccount } = await linkAccount(runtime, { brandId, platform: 'youtube' });
    return { ...phone, otherAccount: linkedAccount };
  }

  it('publishes to the post’s own channel while the other brand is active', async () => {
    const { listChannelPosts } = await openConfirmScreenWithTwoBrands();
    await pressButton('Publish now');
    await waitFor(async () => expect(await listChannelPosts()).toHaveLength(1), PUBLISH_WAIT_OPTIONS);
  });

  it('is refused by the server when a post names the other brand’s channel', async () => {
    const { runtime, store, draft, otherAccount } = await openConfirmScreenWithTwoBrands();
    const { options } = buildScheduledPost();
    confirmPost(runtime, draft.id, {
      text: draft,
      options,
      linkedAccount: otherAccount,
      scheduledAt: new Date().toISOString(),
    });
    runtime.navigation.navigate('Outbox');
    await screen.findByText(/account is no longer linked/);
    expect(store.getState().posts.get(draft.id).revision).toBe(0);
  });

  it('cancels the schedule and unlinks the channel of a deleted brand', async () => {
    const { runtime, store, device, otherAccount } = await openConfirmScreenWithTwoBrands();
    await pressButton('Schedule 1 post');
    await screen.findByRole('heading', { name: 'Scheduled' });
    runtime.navigation.navigate('DeleteBrand', { brandId: selectBrands(store.getState())[0].id });
    await screen.findByText('1 post won’t go out');
    await pressButton('Delete brand');
    await screen.findByText('Brand deleted');

    const secondPhone = await createPhone({ tier: 'free', appleUserId: device.account.appleUserId });
    const { posts, account } = secondPhone.store.getState();
    expect([...posts.values(), ...account.linkedAccounts]).toEqual([otherAccount]);
  });
});
