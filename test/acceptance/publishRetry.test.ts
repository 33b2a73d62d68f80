import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { addRemainingPlatforms } from './support/addRemainingPlatforms.ts';
import { PUBLISH_WAIT_OPTIONS, setUpPublishing } from './support/setUpPublishing.ts';

const { callServer, openConfirmScreen } = setUpPublishing();

it("shows the platform's message, and publishes once on Retry", async () => {
  const { listChannelPosts } = await openConfirmScreen();
  await callServer('outsideServices.platforms.setFaults', [
    { kind: 'rejection', step: 'start', message: 'Not today.' },
  ]);
  await pressButton('Publish now');
  await pressButton('Going out');
  await screen.findByText('YouTube said: “Not today.”', {}, PUBLISH_WAIT_OPTIONS);
  await pressButton('Retry');
  await screen.findByRole('button', { name: /Posted/ }, PUBLISH_WAIT_OPTIONS);
  expect(await listChannelPosts()).toHaveLength(1);
});

it('retries the three platforms that failed, and not the one that published', async () => {
  const phone = await openConfirmScreen();
  await addRemainingPlatforms(phone);
  await callServer(
    'outsideServices.platforms.setFaults',
    ['tiktok', 'instagram', 'x'].map((platform) => ({
      kind: 'rejection',
      step: 'start',
      platform,
      message: 'Not today.',
    })),
  );
  await pressButton('Publish now');
  await pressButton('Going out');
  for (const platformName of ['TikTok', 'Instagram', 'X'])
    await screen.findByText(`${platformName} said: “Not today.”`, {}, PUBLISH_WAIT_OPTIONS);

  for (const button of screen.getAllByRole('button', { name: 'Retry' })) await fireEvent.press(button);
  await screen.findByText('Nothing waiting', {}, PUBLISH_WAIT_OPTIONS);
  const receivedPosts = await phone.listChannelPosts();
  expect(receivedPosts.map(({ platform }) => platform).sort()).toEqual(['instagram', 'tiktok', 'x', 'youtube']);
});

it('publishes once after an expired link is relinked', async () => {
  const { listChannelPosts } = await openConfirmScreen();
  await callServer('outsideServices.platforms.setFaults', [{ kind: 'revokedAccess', step: 'start' }]);
  await pressButton('Publish now');
  await pressButton('Going out');
  await screen.findByText(/stopped working/, {}, PUBLISH_WAIT_OPTIONS);
  await pressButton('Relink');
  await pressButton('Retry');
  await screen.findByRole('button', { name: /Posted/ }, PUBLISH_WAIT_OPTIONS);
  expect(await listChannelPosts()).toHaveLength(1);
});

it('does not post twice when the user wrongly answers that an unconfirmed post is not there', async () => {
  const { listChannelPosts } = await openConfirmScreen();
  await callServer('outsideServices.platforms.setFaults', [{ kind: 'rejection', step: 'status' }]);
  await pressButton('Publish now');
  await pressButton('Going out');
  await screen.findByText('Did it post to Shorts?', {}, PUBLISH_WAIT_OPTIONS);
  await pressButton('It’s not there');
  await screen.findByRole('button', { name: /Posted/ }, PUBLISH_WAIT_OPTIONS);
  expect(await listChannelPosts()).toHaveLength(1);
});
