import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { addRemainingPlatforms } from './support/addRemainingPlatforms.ts';
import { PUBLISH_WAIT_OPTIONS, setUpPublishing } from './support/setUpPublishing.ts';

const { createPhone, callServer, openConfirmScreen } = setUpPublishing();

afterEach(() => callServer('clock.setCurrentTime', new Date().toISOString()));

it('publishes a post at its time while the app is closed', async () => {
  const { device, draft, closeApp, listChannelPosts } = await openConfirmScreen();
  const scheduledAt = new Date(Date.now() + 120_000).toISOString();
  await pressButton(/Change the Shorts time/);
  await fireEvent.changeText(await screen.findByLabelText('Shorts date and time'), scheduledAt);
  await pressButton('Schedule 1 post');
  await screen.findByRole('heading', { name: 'Scheduled' });
  await closeApp();
  expect(await listChannelPosts()).toEqual([]);

  await callServer('clock.advanceTime', 120_000);
  await callServer('sweepDuePosts');
  await waitFor(
    async () => expect(await listChannelPosts()).toMatchObject([{ title: draft.title }]),
    PUBLISH_WAIT_OPTIONS,
  );
  const { runtime } = await createPhone({ disk: device.disk });
  await renderApp(runtime, 'Outbox');
  expect(await screen.findByText('Posted', {}, PUBLISH_WAIT_OPTIONS)).toBeOnTheScreen();
});

it('publishes one scheduled video to all four platforms, each with its own text', async () => {
  const phone = await openConfirmScreen();
  await addRemainingPlatforms(phone);
  await pressButton('Schedule 4 posts');
  await screen.findByRole('heading', { name: 'Scheduled' }, PUBLISH_WAIT_OPTIONS);
  await phone.closeApp();

  await callServer('clock.setCurrentTime', phone.store.getState().posts.get(phone.draft.id).scheduledAt);
  await callServer('sweepDuePosts');
  await waitFor(async () => {
    const receivedPosts = await phone.listChannelPosts();
    expect(receivedPosts.map(({ platform, caption }) => [platform, caption]).sort()).toEqual([
      ['instagram', 'Caption for instagram'],
      ['tiktok', 'Caption for tiktok'],
      ['x', 'Caption for x'],
      ['youtube', 'Three ramp-up sets, no mat.\n\n#shorts'],
    ]);
  }, PUBLISH_WAIT_OPTIONS);
});

it('opens the published post from the push that reports it', async () => {
  const { device, store, draft, closeApp } = await openConfirmScreen();
  await pressButton('Schedule 1 post');
  await screen.findByRole('heading', { name: 'Scheduled' });
  await closeApp();

  await callServer('clock.setCurrentTime', store.getState().posts.get(draft.id).scheduledAt);
  await callServer('sweepDuePosts');
  const push = await waitFor(async () => {
    const pushes = await callServer('outsideServices.notifications.listPushes');
    const phonePush = pushes.find(({ pushToken }) => pushToken === device.notifications.pushToken.getValue());
    expect(phonePush).toBeDefined();
    return phonePush;
  }, PUBLISH_WAIT_OPTIONS);

  const restartedPhone = await createPhone({ disk: device.disk });
  restartedPhone.device.notifications.tapNotification(push.data);
  await renderApp(restartedPhone.runtime);
  expect(await screen.findByRole('button', { name: 'View on YouTube' })).toBeOnTheScreen();
});

it('does not schedule a cancelled post again when a restored backup replays its confirmation', async () => {
  const { device, store, draft, closeApp } = await openConfirmScreen();
  device.system.isOnline.setValue(false);
  await pressButton('Schedule 1 post');
  const backup = { ...device.disk, values: new Map(device.disk.values) };
  device.system.isOnline.setValue(true);
  await pressButton('Shorts: Scheduled');
  await pressButton('Cancel post');
  await waitFor(() => expect(store.getState().posts.has(draft.id)).toBe(false));
  await closeApp();

  const { runtime } = await createPhone({ disk: backup });
  await renderApp(runtime, 'Outbox');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('reschedules a post from a second phone', async () => {
  const { device, draft, closeApp } = await openConfirmScreen();
  await pressButton('Schedule 1 post');
  await screen.findByRole('heading', { name: 'Scheduled' });
  await closeApp();

  const { runtime, store } = await createPhone({ tier: 'free', appleUserId: device.account.appleUserId });
  const newTime = new Date(store.getState().posts.get(draft.id).scheduledAt);
  newTime.setDate(newTime.getDate() + 3);
  await renderApp(runtime, 'ReschedulePost', { postIds: [draft.id] });
  await fireEvent.changeText(await screen.findByLabelText('Date'), newTime.toISOString());
  await pressButton('Save time');
  await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));
  expect(store.getState().posts.get(draft.id).scheduledAt).toBe(newTime.toISOString());
});
