import { screen, waitFor } from '@testing-library/react-native';
import { buildBrand, buildPostSlot } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildFailedPost, buildLinkedAccount, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { buildReviewLink } from '../../../../../dev/fakes/records/buildReviewLink.ts';
import { createPublishingContext, SOURCE, VIDEO } from '../../../test/createPublishingContext.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

const FAILURE = { failureKind: 'rejected', platformMessage: 'Not today.' };
const RELINK_DATA = { type: 'relinkRequired', linkedAccountId: buildLinkedAccount().id };
const unscriptedIdea = buildIdea();
const post = buildScheduledPost({ source: SOURCE });
const secondPost = buildScheduledPost({ source: SOURCE, platform: 'x' });
const failedPost = buildFailedPost(FAILURE);
const reviewLink = buildReviewLink(SOURCE);

const createPhone = (seed) =>
  createPublishingContext({
    ideas: [VIDEO.idea, unscriptedIdea],
    posts: [post, secondPost, failedPost],
    reviewLinks: [reviewLink],
    ...seed,
  });
const listStackNames = ({ navigation }) => navigation.getRootState().routes.map(({ name }) => name);

async function launchFromTap(data, phone = createPhone()) {
  phone.device.notifications.tapNotification(data);
  await renderApp(phone.runtime);
  return phone;
}

it.each([
  ['ScriptEditor', { type: 'filmSlot', ideaId: VIDEO.idea.id }],
  ['IdeaDetail', { type: 'filmSlot', ideaId: unscriptedIdea.id }],
  ['PostGroup', { type: 'scheduledPosts', postIds: [post.id, secondPost.id] }],
  ['PostDetails', { type: 'postResult', postId: post.id }],
  ['Outbox', { type: 'postResult', postId: failedPost.id }],
  ['Settings', RELINK_DATA],
])('opens %s from the tap that launched the app', async (expectedName, data) => {
  const { runtime } = await launchFromTap(data);
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe(expectedName));
});

it('opens the cut of a review link', async () => {
  const { runtime } = await launchFromTap({ type: 'reviewActivity', reviewLinkId: reviewLink.id });
  expect(runtime.navigation.getRootState().routes[1]).toMatchObject({
    name: 'FirstCut',
    params: { cutId: SOURCE.cutId },
  });
});

it('stays on Today when the idea was deleted', async () => {
  const { runtime } = await launchFromTap({ type: 'filmSlot', ideaId: crypto.randomUUID() });
  expect(runtime.navigation.getCurrentRoute().name).toBe('Today');
});

it('opens the post slot of an inactive brand', async () => {
  const postSlot = buildPostSlot({ scheduledAt: '2027-01-23T18:00:00.000Z' });
  const brand = buildBrand({
    id: crypto.randomUUID(),
    weekPlans: [{ startDate: '2027-01-18', postSlots: [postSlot] }],
  });
  const data = { type: 'postSlot', brandId: brand.id, postSlotId: postSlot.id };
  await launchFromTap(data, createPhone({ brands: [buildBrand(), brand] }));
  expect(await screen.findByRole('heading', { name: postSlot.contentType })).toBeOnTheScreen();
});

it('keeps the active brand during a capture', async () => {
  const brand = buildBrand({ id: crypto.randomUUID() });
  const idea = buildIdea({ brandId: brand.id });
  const { runtime, store, device } = createPhone({ brands: [buildBrand(), brand], ideas: [idea] });
  await renderApp(runtime, 'Capture', { mode: 'text' });
  device.notifications.tapNotification({ type: 'filmSlot', ideaId: idea.id });
  expect(store.getState().profile.activeBrandId).toBe(buildBrand().id);
});

it('keeps the open screen when a relink push is tapped', async () => {
  const { runtime, device } = createPhone();
  await renderApp(runtime, 'WeekPlan');
  device.notifications.tapNotification(RELINK_DATA);
  await waitFor(() => expect(listStackNames(runtime)).toEqual(['Tabs', 'WeekPlan', 'Outbox']));
});

it('does not open the current screen a second time', async () => {
  const { runtime, device } = createPhone();
  await renderApp(runtime, 'PostDetails', { postId: post.id });
  device.notifications.tapNotification({ type: 'postResult', postId: post.id });
  expect(listStackNames(runtime)).toEqual(['Tabs', 'PostDetails']);
});

it('leads to Retry when a post failed while the app was closed', async () => {
  const phone = createPhone({ posts: [post] });
  phone.stubChangedPosts([buildFailedPost(FAILURE, { id: post.id })]);
  await launchFromTap({ type: 'postResult', postId: post.id }, phone);
  await pressButton('Fix it in Going out');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('syncs when a push arrives in the foreground', async () => {
  const { runtime, device, stubChangedPosts, getPost } = createPhone();
  await renderApp(runtime);
  stubChangedPosts([buildFailedPost(FAILURE, { id: post.id })]);
  device.notifications.receivePush();
  await waitFor(() => expect(getPost(post.id).state).toBe('failed'));
});
