import { cancelPostRoute, markPostPublishedRoute, retryPostRoute } from '@creator/contracts/postsApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrand } from '../../../../../../dev/fakes/records/buildBrand.ts';
import {
  buildFailedPost,
  buildLinkedAccount,
  buildScheduledPost,
} from '../../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, CURRENT_TIME, SOURCE } from '../../../../test/createPublishingContext.ts';
import { pressButton } from '../../../../test/pressButton.ts';
import { renderApp } from '../../../../test/renderApp.tsx';
import { syncPosts } from '../../../operations/publishing/syncPublishing.ts';

const scheduledPost = buildScheduledPost({ source: SOURCE });
const rejectedPost = buildFailedPost({ failureKind: 'rejected', platformMessage: 'Try later.' }, { source: SOURCE });
const unconfirmedPost = buildFailedPost({ failureKind: 'unconfirmed', platformMessage: null }, { source: SOURCE });

const buildUserWithLink = (overrides) =>
  buildAccount({ tier: 'pro', availablePlatforms: ['youtube'], linkedAccounts: [buildLinkedAccount(overrides)] });

async function openOutbox({ serverPosts = [], ...seed }) {
  const context = createPublishingContext(seed);
  context.stubChangedPosts(serverPosts);
  await renderApp(context.runtime, 'Outbox');
  return context;
}

it("shows the platform's message for a rejected post", async () => {
  await openOutbox({ posts: [rejectedPost] });
  expect(screen.getByText('YouTube said: “Try later.”')).toBeOnTheScreen();
});

it('retries a rejected post', async () => {
  const { api } = await openOutbox({ posts: [rejectedPost] });
  api.stubResponse(retryPostRoute, { ...rejectedPost, state: 'publishing', failure: null, revision: 5 });
  await pressButton('Retry');
  expect(await screen.findByText('Posting')).toBeOnTheScreen();
});

it('does not resend an unconfirmed post unless the user confirms', async () => {
  const { device, getPostStatus } = await openOutbox({ posts: [unconfirmedPost] });
  device.system.dialogAnswers.isConfirmed = false;
  await pressButton('It’s not there');
  expect(device.system.shownDialogs).toMatchObject([{ title: 'Post it now?' }]);
  expect(getPostStatus(unconfirmedPost.id)).toBe('failed');
});

it('marks an unconfirmed post as published when the user found it', async () => {
  const { api } = await openOutbox({ posts: [unconfirmedPost] });
  const changes = { state: 'published', publishedAt: CURRENT_TIME, failure: null, revision: 4 };
  api.stubResponse(markPostPublishedRoute, { ...unconfirmedPost, ...changes });
  await pressButton('It’s there');
  expect(await screen.findByText('Posted')).toBeOnTheScreen();
});

it('needs a new confirmation, which shows the handle, after another handle was linked', async () => {
  const post = buildFailedPost({ failureKind: 'relinkRequired', platformMessage: null }, { source: SOURCE });
  await openOutbox({ posts: [post], account: buildUserWithLink({ id: crypto.randomUUID(), handle: '@other' }) });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await pressButton('Review and post');
  expect(await screen.findByText('@other')).toBeOnTheScreen();
});

it.each([
  ['has expired', { status: 'expired' }],
  ['expires before the post is due', { expiresAt: '2027-01-22T17:00:00.000Z' }],
  ['was replaced by another handle', { id: crypto.randomUUID(), handle: '@other' }],
])('prompts to relink when the link %s', async (_condition, linkOverrides) => {
  await openOutbox({ posts: [scheduledPost], account: buildUserWithLink(linkOverrides) });
  expect(screen.getByText('Link @mayalifts again, or 1 scheduled post won’t go out.')).toBeOnTheScreen();
});

it('cancels a post that was scheduled on another phone', async () => {
  const post = buildScheduledPost({ brandId: crypto.randomUUID() });
  const { api } = await openOutbox({ serverPosts: [post] });
  api.stubResponse(cancelPostRoute, { post: { ...post, state: 'cancelled', revision: 2 } });
  await pressButton(/The 4-minute warm-up/);
  await pressButton('Cancel post');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('shows "Still scheduled" after cancelling offline', async () => {
  const { device } = await openOutbox({ posts: [scheduledPost] });
  device.system.isOnline.setValue(false);
  await pressButton(/Ramp-up sets/);
  await pressButton('Cancel post');
  await screen.findByText('Offline — queued');
  expect(await screen.findByRole('button', { name: /Still scheduled/ })).toBeOnTheScreen();
});

it('reschedules a post to another day', async () => {
  const { getPost } = await openOutbox({ posts: [scheduledPost] });
  await pressButton(/Ramp-up sets/);
  await pressButton('Reschedule');
  await fireEvent.changeText(await screen.findByLabelText('Date'), '2027-01-25T18:00:00.000Z');
  await pressButton('Save time');
  await waitFor(() => expect(getPost(scheduledPost.id).scheduledAt).toBe('2027-01-25T18:00:00.000Z'));
});

it("hides another user's posts", async () => {
  await openOutbox({ posts: [{ ...scheduledPost, userId: crypto.randomUUID() }] });
  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

it('removes a queued generation', async () => {
  const { runtime, device } = await openOutbox({});
  device.system.isOnline.setValue(false);
  device.system.dialogAnswers.menuLabel = 'Remove from queue';
  runtime.requestQueue.enqueueRequest(SOURCE.ideaId, { type: 'generateVideoHooks', ideaId: SOURCE.ideaId });
  await pressButton(/Build hooks/);
  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it('opens the account of an unconfirmed post', async () => {
  const { device } = await openOutbox({ posts: [unconfirmedPost] });
  await pressButton('Check on YouTube');
  expect(device.system.openedUrls).toEqual(['https://www.youtube.com/@mayalifts']);
});

it("closes a post's details when a sync cancels it", async () => {
  const { runtime, stubChangedPosts } = await openOutbox({ posts: [scheduledPost] });
  await pressButton(/Ramp-up sets/);
  await screen.findByRole('button', { name: 'Reschedule' });
  stubChangedPosts([{ ...scheduledPost, state: 'cancelled', revision: 2 }]);
  await syncPosts(runtime);
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe('Outbox'));
});

it("names a post's brand when there are several", async () => {
  const otherBrand = buildBrand({ id: crypto.randomUUID(), name: 'Ironworks' });
  await openOutbox({ brands: [buildBrand(), otherBrand], posts: [{ ...scheduledPost, brandId: otherBrand.id }] });
  expect(screen.getByText(/^Ironworks · Shorts/)).toBeOnTheScreen();
});

it('renders only the first rows of a long schedule', async () => {
  await openOutbox({ posts: Array.from({ length: 200 }, () => buildScheduledPost({ source: SOURCE })) });
  expect(screen.getAllByText('Scheduled').length).toBeLessThan(30);
});

it('renders only some of 100 failed posts', async () => {
  await openOutbox({ posts: Array.from({ length: 100 }, () => ({ ...rejectedPost, id: crypto.randomUUID() })) });
  expect(screen.getAllByText('Didn’t post to Shorts').length).toBeLessThan(30);
});

it("expands a long caption in the post's details", async () => {
  await openOutbox({ posts: [{ ...scheduledPost, caption: 'Three ramp-up sets. '.repeat(20) }] });
  await pressButton(/Scheduled/);
  await pressButton(/Show all/);
  expect(screen.getByText('#shorts')).toBeOnTheScreen();
});
