import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../apps/mobile/test/pressButton.ts';
import { buildPost } from '../../../dev/fakes/records/buildPost.ts';

/** Reopens the screen of `openConfirmScreen` with drafts for all four platforms, and links the other three there. */
export async function addRemainingPlatforms({ runtime, store, device, draft }) {
  await pressButton('Close');
  for (const platform of ['tiktok', 'instagram', 'x']) {
    const text = { title: null, caption: `Caption for ${platform}`, hashtags: [] };
    store.saveRecord('posts', buildPost({ source: draft.source, platform, ...text }));
  }
  runtime.navigation.navigate('PublishConfirm', { postIds: [...store.getState().posts.keys()] });
  for (const platformName of ['TikTok', 'Instagram', 'X']) await pressButton(`Link ${platformName}`);
  await screen.findByRole('button', { name: 'Schedule 4 posts' });

  device.system.dialogAnswers.menuLabel = 'Everyone';
  await pressButton(/^Who can view/);
  await screen.findByText('Everyone');
  await pressButton('Not made for kids');
}
