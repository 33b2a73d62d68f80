import { screen, waitFor } from '@testing-library/react-native';
import { signIn } from '../../apps/mobile/src/operations/account/signIn.ts';
import { getCurrentTier } from '../../apps/mobile/src/operations/billing/requireTier.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { PUBLISH_WAIT_OPTIONS, setUpPublishing } from './support/setUpPublishing.ts';

const { createPhone, callServer, openConfirmScreen } = setUpPublishing();

async function schedulePost() {
  const phone = await openConfirmScreen();
  await pressButton('Schedule 1 post');
  await screen.findByRole('heading', { name: 'Scheduled' });
  return phone;
}

async function openApp(options) {
  const phone = await createPhone(options);
  await renderApp(phone.runtime);
  return phone;
}

async function openAccountDeletion({ navigation }) {
  navigation.navigate('Data');
  await pressButton(/Delete my account/);
}

async function deleteAccount(runtime) {
  await openAccountDeletion(runtime);
  await pressButton('Delete account');
  await screen.findByText('Your account is deleted');
}

it('warns that the subscription keeps billing', async () => {
  const { runtime } = await openApp({ tier: 'pro' });
  await openAccountDeletion(runtime);
  expect(await screen.findByText('Pro keeps billing')).toBeOnTheScreen();
});

it('signs out and keeps the library', async () => {
  const idea = buildIdea();
  const { runtime, store, device } = await openApp({ tier: 'free', seed: { ideas: [idea] } });
  await deleteAccount(runtime);
  expect(store.getState().account).toBeNull();
  expect(device.disk.secrets.size).toBe(0);
  expect(store.getState().ideas.get(idea.id)).toEqual(idea);
});

it('revokes the Apple token', async () => {
  const { runtime, device } = await openApp({ tier: 'free' });
  await deleteAccount(runtime);
  await waitFor(
    async () =>
      expect(await callServer('outsideServices.appleIdentity.listRevokedUserIds')).toContain(
        device.account.appleUserId,
      ),
    PUBLISH_WAIT_OPTIONS,
  );
});

it('turns a scheduled post into a cancelled draft', async () => {
  const { runtime, store, draft } = await schedulePost();
  await deleteAccount(runtime);
  expect([...store.getState().posts.values()]).toMatchObject([
    { state: 'draft', title: draft.title, userId: null, cancelledAt: expect.any(String) },
  ]);
});

it('leaves no post or linked account for the same Apple account to find', async () => {
  const { runtime, device } = await schedulePost();
  await deleteAccount(runtime);
  const { store } = await createPhone({ tier: 'free', appleUserId: device.account.appleUserId });
  const { posts, account } = store.getState();
  expect([...posts.values(), ...account.linkedAccounts]).toEqual([]);
});

it('gives a subscription that still bills to the user’s next account', async () => {
  const { runtime } = await openApp({ tier: 'pro' });
  await deleteAccount(runtime);
  await signIn(runtime);
  expect(getCurrentTier(runtime)).toBe('pro');
});

describe('with an expired session', () => {
  async function deleteUntilSignIn() {
    const phone = await openApp({ tier: 'free' });
    await openAccountDeletion(phone.runtime);
    await screen.findByText('Everything on our server');
    phone.device.disk.secrets.set('sessionToken', 'expired');
    await pressButton('Delete account');
    return phone;
  }

  it('continues after sign-in', async () => {
    await deleteUntilSignIn();
    await pressButton('Sign in with Apple');
    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('does not delete a different account that signs in', async () => {
    const { store, device } = await deleteUntilSignIn();
    device.account.appleUserId = crypto.randomUUID();
    await pressButton('Sign in with Apple');
    await screen.findByRole('button', { name: 'Delete account', disabled: false });
    expect(store.getState().account).toMatchObject({ isSessionExpired: false });
  });
});

it('cancels schedules on the server before deleting local data', async () => {
  const { runtime, device } = await schedulePost();
  runtime.navigation.navigate('DeleteLocalData');
  await pressButton('Delete data');
  await screen.findByRole('button', { name: 'Get started' });
  const { store } = await createPhone({ tier: 'free', appleUserId: device.account.appleUserId });
  expect(store.getState().posts.size).toBe(0);
});
