import { generatePostDraftsRoute } from '@creator/contracts/generationApi';
import { cancelPostRoute } from '@creator/contracts/postsApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../../dev/fakes/records/buildAccount.ts';
import { buildProfile } from '../../../../../../dev/fakes/records/buildBrand.ts';
import { buildPost, buildScheduledPost } from '../../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, SOURCE } from '../../../../test/createPublishingContext.ts';
import { pressButton } from '../../../../test/pressButton.ts';
import { renderApp } from '../../../../test/renderApp.tsx';
import { startAdapt } from '../../../operations/publishing/startAdapt.ts';

const REPLY = {
  postDrafts: [
    { platform: 'tiktok', title: null, caption: 'Written for TikTok', hashtags: ['gymtok'] },
    { platform: 'x', title: null, caption: 'Written for X', hashtags: [] },
  ],
  generationUsage: { generationCount: 1, generationLimit: 500, resetsAt: null },
};
const xDraft = buildPost({ source: SOURCE, platform: 'x', title: null, hashtags: [] });

async function openAdapt({ reply = REPLY, ...seed } = {}) {
  const context = createPublishingContext({ profile: buildProfile({ platforms: ['tiktok', 'x'] }), ...seed });
  context.api.stubResponse(generatePostDraftsRoute, () => reply);
  await renderApp(context.runtime);
  await startAdapt(context.runtime, SOURCE);
  return context;
}

it("drafts a post for each of the user's platforms with one generation", async () => {
  const { api, listPosts } = await openAdapt();
  await screen.findByText('Written for X');
  expect(listPosts()).toMatchObject(REPLY.postDrafts);
  expect(api.listRequests(generatePostDraftsRoute)).toHaveLength(1);
});

it('requests no generation when the cut already has drafts', async () => {
  const { listQueuedRequests } = await openAdapt({ posts: [xDraft] });
  expect(listQueuedRequests()).toEqual([]);
});

it('keeps a caption that was typed before the reply arrived', async () => {
  const { promise, resolve } = Promise.withResolvers();
  const { listPosts } = await openAdapt({ reply: promise });
  await screen.findByText('Writing your posts…');
  await pressButton(/^X/);
  await fireEvent.changeText(await screen.findByLabelText('X caption'), 'My own words');
  resolve(REPLY);
  await screen.findByText('Written for TikTok');
  expect(listPosts().map(({ caption }) => caption)).toEqual(['Written for TikTok', 'My own words']);
});

it('replaces the drafts when they are rewritten', async () => {
  await openAdapt({ posts: [xDraft] });
  await pressButton('Rewrite drafts');
  expect(await screen.findByDisplayValue('Written for X')).toBeOnTheScreen();
});

it('keeps the drafts when rewriting fails', async () => {
  const { api } = await openAdapt({ posts: [xDraft] });
  api.stubError(generatePostDraftsRoute, 'generationFailed');
  await pressButton('Rewrite drafts');
  await screen.findByText('No drafts came through');
  expect(screen.getByDisplayValue(xDraft.caption)).toBeOnTheScreen();
});

it("counts a link and an emoji by X's rule", async () => {
  await openAdapt({ posts: [xDraft] });
  await fireEvent.changeText(await screen.findByLabelText('X caption'), '💪 example.com');
  expect(await screen.findByText('26 / 280')).toBeOnTheScreen();
});

it('saves pasted hashtags without waiting for the field to close', async () => {
  const { getPost } = await openAdapt({ posts: [xDraft] });
  await pressButton('Add a hashtag');
  await fireEvent.changeText(await screen.findByLabelText('New hashtag'), '#Gym, #gym #legday');
  expect(getPost(xDraft.id).hashtags).toEqual(['Gym', 'legday']);
});

it('adds and removes platforms', async () => {
  const { listPosts } = await openAdapt({ posts: [xDraft] });
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Reels' }));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'X' }));
  await waitFor(() => expect(listPosts().map(({ platform }) => platform)).toEqual(['instagram']));
});

it('offers no second draft for a platform that has a scheduled post', async () => {
  await openAdapt({ posts: [buildScheduledPost({ source: SOURCE })] });
  await screen.findByRole('checkbox', { name: 'X' });
  expect(screen.queryByRole('checkbox', { name: 'Shorts' })).toBeNull();
});

it('moves drafts, and not scheduled posts, to a newer export', async () => {
  const source = { ...SOURCE, cutExportId: crypto.randomUUID() };
  const { listPosts } = await openAdapt({ posts: [{ ...xDraft, source }, buildScheduledPost({ source })] });
  expect(listPosts().map((post) => post.source)).toEqual([SOURCE, source]);
});

it('reviews a post that was cancelled here with the newer export', async () => {
  const post = buildScheduledPost({ source: { ...SOURCE, cutExportId: crypto.randomUUID() } });
  const { api, listPosts } = await openAdapt({ posts: [post] });
  api.stubResponse(cancelPostRoute, { post: { ...post, state: 'cancelled', revision: 2 } });
  await pressButton(/Scheduled/);
  await pressButton('Cancel post');
  await pressButton('Review 1 post');
  await screen.findByText('Ready to post?');
  expect(listPosts()).toMatchObject([{ source: SOURCE }]);
});

it('is read-only after a downgrade', async () => {
  await openAdapt({ posts: [xDraft], account: buildAccount() });
  await screen.findByText('Read-only on the free plan');
  expect(screen.queryByLabelText('X caption')).toBeNull();
});

it('offers a generation as the main action while every draft is empty', async () => {
  await openAdapt({ posts: [{ ...xDraft, caption: '' }] });
  await pressButton('Draft 1 post');
  expect(await screen.findByDisplayValue('Written for X')).toBeOnTheScreen();
});

it('keeps the editor open when its text is deleted after a failed generation', async () => {
  const { api } = await openAdapt({ posts: [xDraft] });
  api.stubError(generatePostDraftsRoute, 'generationFailed');
  await pressButton('Rewrite drafts');
  await screen.findByText('No drafts came through');
  await fireEvent.changeText(screen.getByLabelText('X caption'), '');
  await screen.findByText('0 / 280');
  expect(screen.getByLabelText('X caption')).toBeOnTheScreen();
});
