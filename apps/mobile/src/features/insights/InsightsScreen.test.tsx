import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildLinkedAccount, buildPost } from '../../../../../dev/fakes/records/buildPost.ts';
import {
  buildMeasuredPost,
  buildPostMetrics,
  buildPostsByVideoHookType,
} from '../../../../../dev/fakes/records/buildPostMetrics.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

/** 100 views in the week before January 15, and 150 on that day. */
const GROWING_POST = buildMeasuredPost({
  publishedAt: parseLocalTime('2027-01-10T09:00'),
  metrics: buildPostMetrics({
    viewSnapshots: [
      { fetchedAt: parseLocalTime('2027-01-11T00:00'), viewCount: 100 },
      { fetchedAt: parseLocalTime('2027-01-15T00:00'), viewCount: 100 },
      { fetchedAt: parseLocalTime('2027-01-16T00:00'), viewCount: 250 },
    ],
  }),
});

async function openInsights(seed) {
  const account = buildAccount({ tier: 'pro', linkedAccounts: [buildLinkedAccount()] });
  const context = createTestRuntime({ seed: { account, ...seed } });
  context.device.system.clock.setCurrentTime('2027-01-21T12:00');
  await renderApp(context.runtime, 'Tabs', { screen: 'Insights' });
  return context;
}

const selectTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
const getChart = () => screen.getByLabelText('Views by day');

it.each([
  ['no posts', [], /Your first results/],
  [
    'only manual posts',
    [buildPost({ state: 'published', publishedAt: GROWING_POST.publishedAt })],
    /Publish from here/,
  ],
  ['posts without metrics', [buildMeasuredPost({ metrics: null })], 'Views are on their way'],
  ['only another brand’s posts', [buildMeasuredPost({ brandId: crypto.randomUUID() })], /Your first results/],
  ['too few posts for a winner', buildPostsByVideoHookType({ story: [9000], list: [5] }), 'Too early to call'],
  ['stale metrics', [GROWING_POST], 'YouTube views are out of date'],
])('says so with %s', async (_, posts, expectedText) => {
  await openInsights({ posts });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('leads a free user to the paywall', async () => {
  const { runtime } = await openInsights({ account: null });
  await pressButton('Unlock with Pro');
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().params).toEqual({ tier: 'pro', reason: 'insights' }));
});

it('keeps the results readable after a downgrade', async () => {
  await openInsights({ account: buildAccount(), posts: [GROWING_POST] });
  await screen.findByText('Read-only on the free plan');
  expect(screen.getByLabelText('250 views in the last 30 days')).toBeOnTheScreen();
});

it('keeps the results readable offline', async () => {
  const { device } = await openInsights({ posts: [GROWING_POST] });
  device.system.isOnline.setValue(false);
  await screen.findByText('You’re offline');
  expect(screen.getByLabelText('250 views in the last 30 days')).toBeOnTheScreen();
});

it('offers to relink the account of a platform that stopped updating', async () => {
  const account = buildAccount({ tier: 'pro', linkedAccounts: [buildLinkedAccount({ status: 'expired' })] });
  await openInsights({ account, posts: [GROWING_POST] });
  expect(await screen.findByRole('button', { name: 'Relink' })).toBeOnTheScreen();
});

it('compares the selected period with the one before it', async () => {
  await openInsights({ posts: [GROWING_POST] });
  await selectTab('7d');
  expect(await screen.findByLabelText('Up 50% on the previous 7 days')).toBeOnTheScreen();
});

it('selects the day under a drag', async () => {
  await openInsights({ posts: [GROWING_POST] });
  await fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ state, x: 185 }));
  fireGestureHandler(getByGestureTestId('Views by day'), events);
  await waitFor(() => expect(getChart()).toHaveAccessibilityValue({ text: 'Jan 10: 100 views' }));
});

it('steps from the best day with VoiceOver', async () => {
  await openInsights({ posts: [GROWING_POST] });
  await fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await waitFor(() => expect(getChart()).toHaveAccessibilityValue({ text: 'Jan 14: 0 views' }));
});

it('shows the median and the sample size of a series', async () => {
  const series = { id: crypto.randomUUID(), name: 'Gym myths' };
  const posts = buildPostsByVideoHookType({ story: [10, 30, 9000] });
  for (const { source } of posts) source.seriesId = series.id;
  await openInsights({ brands: [buildBrand({ series: [series] })], posts });
  await selectTab('Series');
  expect(await screen.findByLabelText('Gym myths: a median of 30 views over 3 posts')).toBeOnTheScreen();
});

it('opens a top post on its platform', async () => {
  const { device } = await openInsights({ posts: [GROWING_POST] });
  await pressButton(/on YouTube$/);
  expect(device.system.openedUrls).toEqual([GROWING_POST.permalink]);
});

it('says where to create a series when the brand has none', async () => {
  await openInsights({ posts: [GROWING_POST] });
  await selectTab('Series');
  expect(await screen.findByText(/Add related ideas to a series/)).toBeOnTheScreen();
});
