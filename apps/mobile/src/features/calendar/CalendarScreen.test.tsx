import { cancelPostRoute } from '@creator/contracts/postsApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrand, buildPostSlot } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildFilmSlot } from '../../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, SOURCE, VIDEO } from '../../../test/createPublishingContext.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { encodePostMetrics } from '../../domain/postMetrics.ts';

const FRIDAY_EVENING = parseLocalTime('2027-01-22T18:00');
const source = { ...SOURCE, ideaTitle: 'Hip hinge' };
const posts = ['tiktok', 'youtube'].map((platform) =>
  buildScheduledPost({ platform, source, scheduledAt: FRIDAY_EVENING }),
);
const idea = buildIdea({ title: 'Belt myths' });
const filmingIdea = { ...idea, filmSlots: [buildFilmSlot({ scheduledAt: parseLocalTime('2027-01-21T10:00') })] };
const postSlot = buildPostSlot({ scheduledAt: parseLocalTime('2027-01-23T18:00') });

async function openCalendar({ permissionStatus = 'undetermined', ...seed } = {}) {
  const brands = [buildBrand({ weekPlans: [{ startDate: '2027-01-18', postSlots: [postSlot] }] })];
  const context = createPublishingContext({ brands, ideas: [VIDEO.idea, idea], ...seed });
  context.device.system.clock.setCurrentTime('2027-01-21T09:41');
  context.device.system.permissionStatuses.notifications = permissionStatus;
  await renderApp(context.runtime, 'Tabs', { screen: 'Calendar' });
  return context;
}

const selectTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
const findRow = (name) => screen.findByRole('button', { name });

it('shows one row with the summed views of a video on two platforms', async () => {
  const viewSnapshots = [{ fetchedAt: FRIDAY_EVENING, viewCount: 9500 }];
  const metrics = encodePostMetrics({
    fetchedAt: FRIDAY_EVENING,
    viewSnapshots,
    averageWatchMs: null,
    retentionCurve: null,
  });
  await openCalendar({
    posts: posts.map((post) => ({ ...post, state: 'published', publishedAt: FRIDAY_EVENING, metrics })),
  });
  expect(await findRow('Hip hinge, Posted, 19K views, TikTok, Shorts')).toBeOnTheScreen();
});

it('flags a row when one of its platforms failed', async () => {
  await openCalendar({ posts: [posts[0], { ...posts[1], state: 'failed' }] });
  expect(await findRow(/^Hip hinge, Needs you/)).toBeOnTheScreen();
});

it('shows a post that was confirmed offline as queued', async () => {
  const draft = buildPost({ source });
  const { device, confirmPost } = await openCalendar({ posts: [draft] });
  device.system.isOnline.setValue(false);
  confirmPost(draft, { scheduledAt: FRIDAY_EVENING });
  expect(await findRow('Hip hinge, Queued, 6:00 PM, Shorts')).toBeOnTheScreen();
});

it('shows a scheduled post from before a reinstall', async () => {
  await openCalendar({ posts: [{ ...posts[1], source: null, brandId: crypto.randomUUID() }] });
  expect(await findRow(/Scheduled, 6:00 PM, Shorts/)).toBeOnTheScreen();
});

it('lists the day that is selected in the month', async () => {
  await openCalendar({ posts });
  await selectTab('Month');
  await pressButton('Friday, January 22, post scheduled');
  expect(await findRow(/^Hip hinge, Scheduled/)).toBeOnTheScreen();
});

it('returns to the current week', async () => {
  await openCalendar();
  await pressButton('Next week');
  await screen.findByText('25 to 31');
  await pressButton('Back to today');
  expect(await screen.findByText('18 to 24')).toBeOnTheScreen();
});

it('moves every platform of a video at once', async () => {
  const { listPosts } = await openCalendar({ posts });
  await pressButton(/^Hip hinge/);
  await pressButton('Reschedule 2 posts');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Sunday, January 24' }));
  await pressButton('Save time');
  const expectedPost = { scheduledAt: parseLocalTime('2027-01-24T18:00') };
  await waitFor(() => expect(listPosts()).toMatchObject([expectedPost, expectedPost]));
});

it('adds a film slot to a rest day', async () => {
  const { store } = await openCalendar();
  await pressButton(/Add to Sunday, January 24/);
  await pressButton(/^Belt myths/);
  await pressButton('Save time');
  expect(store.getState().ideas.get(idea.id).filmSlots).toMatchObject([
    { scheduledAt: parseLocalTime('2027-01-24T10:00') },
  ]);
});

it('adds a post slot to a week that has no plan yet', async () => {
  await openCalendar();
  await pressButton('Next week');
  await pressButton('Next week');
  await pressButton(/Add to Wednesday, February 3/);
  await selectTab('Post');
  await pressButton(/^Belt myths/);
  await pressButton('Save time');
  expect(await findRow(/^Belt myths, Post at 6:00 PM/)).toBeOnTheScreen();
});

it('removes a post slot', async () => {
  await openCalendar();
  await pressButton(/^Bust a gym myth/);
  await pressButton('Remove it');
  expect(await findRow(/Add to Saturday, January 23/)).toBeOnTheScreen();
});

it('restores a removed post slot on Undo', async () => {
  await openCalendar();
  await pressButton(/^Bust a gym myth/);
  await pressButton('Remove it');
  await pressButton('Undo');
  expect(await findRow(/^Bust a gym myth/)).toBeOnTheScreen();
});

describe('notification permission', () => {
  it('is not requested by opening the calendar', async () => {
    const { device } = await openCalendar({ ideas: [filmingIdea] });
    expect(device.system.permissionStatuses.notifications).toBe('undetermined');
  });

  it('is requested at the first schedule', async () => {
    const { device } = await openCalendar({ ideas: [filmingIdea] });
    await pressButton(/^Belt myths, Film at/);
    await pressButton('Save time');
    expect(device.system.permissionStatuses.notifications).toBe('granted');
  });

  it('leads to Settings after a denial', async () => {
    const { device } = await openCalendar({ permissionStatus: 'denied' });
    await pressButton('Turn on');
    expect(device.system.openedUrls).toEqual(['app-settings:']);
  });

  it.each(['Calendar', 'Today'])('shows a due reminder on %s after a denial', async (tabName) => {
    const { runtime } = await openCalendar({ permissionStatus: 'denied', ideas: [filmingIdea] });
    await selectTab(tabName);
    await pressButton('Open');
    expect(runtime.navigation.getCurrentRoute().params).toEqual({ ideaId: idea.id });
  });
});

describe('on the free tier', () => {
  const account = buildAccount();

  it('leads from the locked state to the paywall', async () => {
    const { runtime } = await openCalendar({ account });
    await pressButton('Unlock with Pro');
    expect(runtime.navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'calendar' } });
  });

  it('offers no editing after a downgrade', async () => {
    await openCalendar({ account, posts });
    await screen.findByText('Bust a gym myth');
    expect(screen.queryAllByRole('button', { name: /Add to|Bust a gym myth/ })).toEqual([]);
  });

  it('cancels confirmed posts after a downgrade', async () => {
    const { api } = await openCalendar({ account, posts });
    api.stubResponse(cancelPostRoute, { post: null });
    await pressButton(/^Hip hinge/);
    await pressButton('Cancel 2 posts');
    await waitFor(() => expect(api.listRequests(cancelPostRoute)).toHaveLength(2));
  });
});
