import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, SOURCE } from '../../../test/createPublishingContext.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

async function openMarkPosted(posts = []) {
  const context = createPublishingContext({ posts, account: null });
  await renderApp(context.runtime, 'MarkPosted', SOURCE);
  await fireEvent.press(screen.getByRole('radio', { name: 'Shorts' }));
  return context;
}

it('stores a published post with its platform, date and link', async () => {
  const { listPosts } = await openMarkPosted();
  await fireEvent.changeText(screen.getByLabelText('Date posted'), '2027-01-20T12:00:00.000Z');
  await fireEvent.changeText(screen.getByLabelText('Link to the post'), 'youtu.be/AbC');
  await pressButton('Mark as posted');
  expect(listPosts()).toMatchObject([
    {
      state: 'published',
      platform: 'youtube',
      publishedAt: '2027-01-20T12:00:00.000Z',
      permalink: 'https://youtu.be/AbC',
    },
  ]);
});

it('selects the platform of a pasted link', async () => {
  const { listPosts } = await openMarkPosted();
  await fireEvent.changeText(screen.getByLabelText('Link to the post'), 'tiktok.com/@maya/video/1');
  await pressButton('Mark as posted');
  expect(listPosts()).toMatchObject([{ platform: 'tiktok' }]);
});

it('refuses a link to another site', async () => {
  const { listPosts } = await openMarkPosted();
  await fireEvent.changeText(screen.getByLabelText('Link to the post'), 'example.com/video/1');
  await pressButton('Mark as posted');
  await screen.findByText('That isn’t a link to a post on YouTube.');
  expect(listPosts()).toEqual([]);
});

it('restores the draft on Undo', async () => {
  const draft = buildPost({ source: SOURCE });
  const { listPosts } = await openMarkPosted([draft]);
  await pressButton('Mark as posted');
  await pressButton('Undo');
  expect(listPosts()).toEqual([draft]);
});

it('warns when the same video is scheduled for that platform', async () => {
  await openMarkPosted([buildScheduledPost({ source: SOURCE })]);
  expect(await screen.findByText(/so it doesn’t post twice/)).toBeOnTheScreen();
});

it('deletes a post that had no draft on Undo, and returns to the previous screen', async () => {
  const { runtime, listPosts } = await openMarkPosted();
  await pressButton('Mark as posted');
  await pressButton('Undo');
  await waitFor(() => expect(screen.queryByText('Undo')).toBeNull());
  expect(listPosts()).toEqual([]);
  expect(runtime.navigation.getCurrentRoute().name).toBe('Today');
});
