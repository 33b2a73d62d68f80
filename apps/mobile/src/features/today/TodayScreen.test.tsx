import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildLinkedAccount, buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { buildScriptedIdea, buildVideoHook } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { buildPostSource } from '../../domain/exportedVideo.ts';
import { confirmPost } from '../../operations/publishing/confirmPost.ts';
import { selectActiveBrand } from '../../store/selectors.ts';

async function openToday(seed) {
  const context = createTestRuntime({ seed });
  context.device.system.clock.setCurrentTime('2027-01-21T09:41');
  await renderApp(context.runtime);
  return context;
}

const expectRoute = (runtime, route) =>
  waitFor(() => expect(runtime.navigation.getCurrentRoute()).toMatchObject(route));
const buildKeptIdea = () => buildIdea({ videoHooks: [buildVideoHook()] });

it('returns to onboarding when the profile is deleted', async () => {
  const { store } = await openToday();
  store.saveValue('profile', null);
  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

describe('streak', () => {
  const posts = ['18', '19'].map((day) =>
    buildPost({ state: 'published', publishedAt: parseLocalTime(`2027-01-${day}T18:00`) }),
  );

  it('shows the current and best streak', async () => {
    await openToday({ posts });
    expect(await screen.findByLabelText('2 day streak. Best 2')).toBeOnTheScreen();
  });

  it.each(['Tuesday, posted', 'Wednesday, rest day', 'Today, post planned'])('labels a day "%s"', async (label) => {
    await openToday({ posts });
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('opens the week plan', async () => {
    const { runtime } = await openToday();
    await pressButton('Week plan');
    await expectRoute(runtime, { name: 'WeekPlan' });
  });

  it('plans the new week when the app returns after weeks away', async () => {
    const { device, store } = await openToday();
    device.system.isInForeground.setValue(false);
    device.system.clock.setCurrentTime('2027-03-01T09:00');
    device.system.isInForeground.setValue(true);
    await waitFor(() => expect(selectActiveBrand(store.getState()).weekPlans.at(-2).startDate).toBe('2027-03-01'));
  });
});

describe('next action', () => {
  it('starts a capture for the next empty slot', async () => {
    const { runtime, store } = await openToday();
    await pressButton('Say it');
    const postSlotId = selectActiveBrand(store.getState()).weekPlans[0].postSlots[0].id;
    await expectRoute(runtime, { name: 'Capture', params: { postSlotId } });
  });

  it('opens the teleprompter for an overdue film slot', async () => {
    const { idea, script } = buildScriptedIdea({
      filmSlots: [buildFilmSlot({ scheduledAt: parseLocalTime('2027-01-20T10:30') })],
    });
    const { runtime } = await openToday({ ideas: [idea] });
    await pressButton('Film it');
    await expectRoute(runtime, { name: 'Teleprompter', params: { scriptId: script.id } });
  });

  it('opens the time of a film slot for editing', async () => {
    const filmSlot = buildFilmSlot({ scheduledAt: parseLocalTime('2027-01-21T10:30') });
    const { runtime } = await openToday({ ideas: [buildScriptedIdea({ filmSlots: [filmSlot] }).idea] });
    await pressButton('Film next, 10:30 AM. Change time');
    await expectRoute(runtime, { name: 'ScheduleFilming', params: { filmSlotId: filmSlot.id } });
  });

  it('opens script setup for a kept video hook', async () => {
    const { runtime } = await openToday({ ideas: [buildKeptIdea()] });
    await pressButton('Script it');
    await expectRoute(runtime, { name: 'ScriptSetup' });
  });

  it('opens Adapt for the exported cut of a Pro user', async () => {
    const { idea, cutExport } = buildExportedIdea();
    const { runtime } = await openToday({ ideas: [idea], account: buildAccount({ tier: 'pro' }) });
    await runtime.services.files.writeText(cutExport.videoPath, 'video');
    await pressButton('Post it');
    await expectRoute(runtime, { name: 'Adapt' });
  });

  it('opens the export, and no paywall, for a free user', async () => {
    const { runtime } = await openToday({ ideas: [buildExportedIdea().idea] });
    await pressButton('Post it');
    await expectRoute(runtime, { name: 'CutExport' });
  });

  it('continues an unfinished idea from the capture card', async () => {
    const { runtime } = await openToday({ ideas: [buildScriptedIdea().idea] });
    await pressButton(/^Continue Ramp-up sets/);
    await expectRoute(runtime, { name: 'Teleprompter' });
  });

  it('offers capture after the only action is dismissed', async () => {
    await openToday({ ideas: [buildKeptIdea()] });
    await pressButton('Dismiss');
    expect(await screen.findByText('Capture for today')).toBeOnTheScreen();
  });

  it('restores a dismissed action on Undo', async () => {
    await openToday({ ideas: [buildKeptIdea()] });
    await pressButton('Dismiss');
    await pressButton('Undo');
    expect(await screen.findByText('Script next')).toBeOnTheScreen();
  });
});

describe('outbox', () => {
  const account = buildAccount({ tier: 'pro' });

  it('opens from the banner of a failed post', async () => {
    const post = buildScheduledPost({ state: 'failed', failure: { failureKind: 'rejected', platformMessage: null } });
    const { runtime } = await openToday({ account, posts: [post] });
    await screen.findByText('Didn’t post to Shorts');
    await pressButton('Review');
    await expectRoute(runtime, { name: 'Outbox' });
  });

  it('opens from the count of scheduled posts', async () => {
    const { runtime } = await openToday({ account, posts: [buildScheduledPost(), buildScheduledPost()] });
    await pressButton('2 posts scheduled');
    await expectRoute(runtime, { name: 'Outbox' });
  });

  it('warns when an expired link would fail a scheduled post', async () => {
    const linkedAccounts = [buildLinkedAccount({ status: 'expired' })];
    await openToday({
      account: { ...account, linkedAccounts, availablePlatforms: ['youtube'] },
      posts: [buildScheduledPost()],
    });
    expect(await screen.findByText('YouTube needs relinking')).toBeOnTheScreen();
  });

  it('does not count the posts of another user', async () => {
    await openToday({ account, posts: [buildScheduledPost(), buildScheduledPost({ userId: crypto.randomUUID() })] });
    expect(await screen.findByText('1 post scheduled')).toBeOnTheScreen();
  });

  it('replaces the action of a cut whose confirmation is queued', async () => {
    const video = buildExportedIdea();
    const post = buildPost({ source: buildPostSource(video) });
    const { options, scheduledAt } = buildScheduledPost();
    const { runtime, device } = await openToday({ account, ideas: [video.idea], posts: [post] });
    device.system.isOnline.setValue(false);
    confirmPost(runtime, post.id, { text: post, options, scheduledAt, linkedAccount: buildLinkedAccount() });
    await screen.findByText('1 queued');
    expect(screen.queryByText('Post next')).not.toBeOnTheScreen();
  });
});
