import {
  completeAccountLinkRoute,
  getCreatorInfoRoute,
  startAccountLinkRoute,
} from '@creator/contracts/linkedAccountsApi';
import { confirmPostRoute } from '@creator/contracts/postsApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { buildAccount } from '../../../../../../dev/fakes/records/buildAccount.ts';
import { buildLinkedAccount, buildPost, buildScheduledPost } from '../../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext, SOURCE, VIDEO } from '../../../../test/createPublishingContext.ts';
import { pressButton } from '../../../../test/pressButton.ts';
import { renderApp } from '../../../../test/renderApp.tsx';

const draft = buildPost({ source: SOURCE });
const xDraft = buildPost({ source: SOURCE, platform: 'x' });

function buildLinkedUser(platforms) {
  const linkedAccounts = platforms.map((platform) => buildLinkedAccount({ id: crypto.randomUUID(), platform }));
  return buildAccount({ tier: 'pro', linkedAccounts });
}

async function openConfirm({ posts = [draft], isEditing, ...seed } = {}) {
  const context = createPublishingContext({ posts, ...seed });
  await renderApp(context.runtime, 'PublishConfirm', { postIds: posts.map(({ id }) => id), isEditing });
  return context;
}

async function linkYouTube(finalUrl) {
  const { api } = await openConfirm({ account: buildLinkedUser([]) });
  api.stubResponse(startAccountLinkRoute, { authorizationUrl: 'http://outside.test/consent' });
  api.stubResponse({ method: 'POST', path: '/device/authorizations' }, { finalUrl });
  api.stubResponse(completeAccountLinkRoute, buildLinkedAccount());
  await pressButton('Link YouTube');
}

it('schedules the post with the chosen time and controls', async () => {
  const { api } = await openConfirm();
  await pressButton(/Change the Shorts time/);
  await fireEvent.changeText(await screen.findByLabelText('Shorts date and time'), '2027-01-23T14:55:20+05:30');
  await fireEvent.press(screen.getByRole('tab', { name: 'Unlisted' }));
  await pressButton('Not made for kids');
  await pressButton('Schedule 1 post');
  await screen.findByRole('heading', { name: 'Scheduled' });
  expect(api.listRequests(confirmPostRoute)).toMatchObject([
    { body: { scheduledAt: '2027-01-23T09:25:00.000Z', options: { privacyStatus: 'unlisted', isMadeForKids: false } } },
  ]);
});

it('confirms the text that was shown when the draft changes meanwhile', async () => {
  const { api, store } = await openConfirm();
  store.saveRecord('posts', { ...draft, caption: 'A late generation' });
  await pressButton('Not made for kids');
  await pressButton('Schedule 1 post');
  await waitFor(() => expect(api.listRequests(confirmPostRoute)).toMatchObject([{ body: { caption: draft.caption } }]));
});

it('warns when another cut of the idea is scheduled for the platform', async () => {
  const { store } = await openConfirm();
  store.saveRecord('posts', buildScheduledPost({ source: { ...SOURCE, cutId: crypto.randomUUID() } }));
  expect(await screen.findByText(/already going out on Shorts/)).toBeOnTheScreen();
});

it('shows the progress of the upload', async () => {
  const { uploadFile } = await openConfirm();
  uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.42)));
  await pressButton('Not made for kids');
  await pressButton('Publish now');
  expect(await screen.findByRole('progressbar', { value: { now: 42 } })).toBeOnTheScreen();
});

it('shows the streak once the post is published', async () => {
  const { stubChangedPosts, device } = await openConfirm();
  await pressButton('Not made for kids');
  await pressButton('Publish now');
  await screen.findByRole('heading', { name: 'Posting…' });
  const publishedAt = device.system.clock.getCurrentTime().toISOString();
  stubChangedPosts([buildScheduledPost({ id: draft.id, state: 'published', revision: 3, publishedAt })]);
  expect(await screen.findByText('That’s day 1 of your streak.')).toBeOnTheScreen();
});

it("shows the platform's message when the post fails", async () => {
  const { stubChangedPosts } = await openConfirm();
  await pressButton('Not made for kids');
  await pressButton('Publish now');
  await screen.findByRole('heading', { name: 'Posting…' });
  const failure = { failureKind: 'rejected', platformMessage: 'Try later.' };
  stubChangedPosts([buildScheduledPost({ id: draft.id, state: 'failed', revision: 3, failure })]);
  expect(await screen.findByText('YouTube said: “Try later.”')).toBeOnTheScreen();
});

it('queues no post while one of them has a problem', async () => {
  const { listPosts } = await openConfirm({ posts: [xDraft, draft], account: buildLinkedUser(['youtube', 'x']) });
  await pressButton('Publish now');
  await screen.findAllByText('Tell YouTube whether this video is made for kids.');
  expect(listPosts()).toEqual([xDraft, draft]);
});

it('applies the time of one platform to all', async () => {
  const { listPosts } = await openConfirm({ posts: [xDraft, draft], account: buildLinkedUser(['youtube', 'x']) });
  const scheduledAt = '2027-01-23T09:25:00.000Z';
  await pressButton(/Change the X time/);
  await fireEvent.changeText(await screen.findByLabelText('X date and time'), scheduledAt);
  await pressButton('Use this time for all');
  await pressButton('Not made for kids');
  await pressButton('Schedule 2 posts');
  expect(listPosts()).toMatchObject([{ scheduledAt }, { scheduledAt }]);
});

it('leaves an unchecked platform as a draft', async () => {
  const { listPosts } = await openConfirm({ posts: [xDraft, draft], account: buildLinkedUser(['youtube', 'x']) });
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Include Shorts' }));
  await pressButton('Schedule 1 post');
  await waitFor(() => expect(listPosts().map(({ state }) => state)).toEqual(['scheduled', 'draft']));
});

it('shows the handle after linking in place', async () => {
  await linkYouTube('creatorpipeline://oauth?state=state&code=code');
  expect(await screen.findByText('@mayalifts')).toBeOnTheScreen();
});

it('says so when the user denies access', async () => {
  await linkYouTube('creatorpipeline://oauth?state=state&error=access_denied');
  expect(await screen.findByText('YouTube wasn’t linked, because access wasn’t allowed.')).toBeOnTheScreen();
});

it('shares the video with its caption copied for an unavailable platform', async () => {
  const { device } = await openConfirm({ posts: [xDraft] });
  await pressButton('Share to X yourself');
  await waitFor(() => expect(device.sharing.sharedFilePaths).toEqual([VIDEO.cutExport.videoPath]));
  expect(device.sharing.clipboardText).toBe('Three ramp-up sets, no mat.\n\n#shorts');
});

it("shows TikTok's message for a capped creator", async () => {
  const posts = [buildPost({ source: SOURCE, platform: 'tiktok' })];
  const { api } = await openConfirm({ posts, account: buildLinkedUser(['tiktok']) });
  api.stubResponse(getCreatorInfoRoute, { status: 'blocked', platformMessage: 'Daily limit reached.' });
  await pressButton('Reload');
  expect(await screen.findByText('TikTok said: “Daily limit reached.”')).toBeOnTheScreen();
});

it("loads TikTok's settings again after reconnecting", async () => {
  const posts = [buildPost({ source: SOURCE, platform: 'tiktok' })];
  const { api, device } = await openConfirm({ posts, account: buildLinkedUser(['tiktok']) });
  await screen.findByText('Couldn’t load your TikTok settings');
  device.system.isOnline.setValue(false);
  await screen.findByText('You’re offline');
  api.stubResponse(getCreatorInfoRoute, { status: 'blocked', platformMessage: 'Daily limit reached.' });
  device.system.isOnline.setValue(true);
  expect(await screen.findByText(/Daily limit reached/)).toBeOnTheScreen();
});

it('confirms a caption whose problem was fixed in the sheet', async () => {
  const posts = [{ ...xDraft, caption: 'I added [your number] pounds.' }];
  const { api } = await openConfirm({ posts, account: buildLinkedUser(['x']) });
  await fireEvent.changeText(screen.getByLabelText('X caption'), 'I added 20 pounds.');
  await pressButton('Schedule 1 post');
  await waitFor(() =>
    expect(api.listRequests(confirmPostRoute)).toMatchObject([{ body: { caption: 'I added 20 pounds.' } }]),
  );
});

it("keeps a draft's edited caption when the sheet closes", async () => {
  const { getPost, device } = await openConfirm();
  await pressButton(/Three ramp-up sets/);
  await fireEvent.changeText(await screen.findByLabelText('Shorts caption'), 'New caption');
  await pressButton('Close');
  expect(getPost(draft.id)).toMatchObject({ state: 'draft', caption: 'New caption' });
  expect(device.system.shownDialogs).toEqual([]);
});

it('plays the video on one press', async () => {
  const { device } = await openConfirm();
  await pressButton('Preview the video');
  expect(device.camera.videoPlayerProps).toMatchObject({ isPlaying: true });
});

describe('with the keyboard open', () => {
  const stubKeyboard = (isVisible) => useKeyboardState.mockImplementation((select) => select({ isVisible, height: 0 }));
  beforeEach(() => void stubKeyboard(true));
  afterEach(() => void stubKeyboard(false));

  it('hides the publish buttons', async () => {
    await openConfirm();
    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', { name: 'Publish now' })).toBeNull();
  });
});

it('opens the mobile YouTube terms from their notice', async () => {
  const { device } = await openConfirm();
  await fireEvent.press(screen.getByRole('link', { name: /you certify that the content you are uploading/ }));
  expect(device.system.openedUrls).toEqual(['http://m.youtube.com/terms']);
});

describe("TikTok's commercial content disclosure", () => {
  async function enableDisclosure() {
    const posts = [buildPost({ source: SOURCE, platform: 'tiktok' })];
    const context = await openConfirm({ posts, account: buildLinkedUser(['tiktok']) });
    context.api.stubResponse(getCreatorInfoRoute, {
      status: 'allowed',
      nickname: 'Maya Lifts',
      privacyLevelOptions: ['PUBLIC_TO_EVERYONE', 'SELF_ONLY'],
      isCommentDisabled: false,
      isDuetDisabled: false,
      isStitchDisabled: false,
      maxDurationMs: 600_000,
    });
    await pressButton('Reload');
    await fireEvent(await screen.findByLabelText('Commercial content'), 'valueChange', true);
    return context;
  }

  async function choosePrivateAudience(device) {
    device.system.dialogAnswers.menuLabel = 'Only me';
    await pressButton(/^Who can view/);
  }

  const getBrandedCheckbox = () => screen.getByRole('checkbox', { name: 'Branded content' });

  it.each(['Publish now', 'Schedule 1 post'])('disables %s while no option is checked', async (name) => {
    await enableDisclosure();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('adds the Branded Content Policy to the declaration', async () => {
    await enableDisclosure();
    await fireEvent.press(getBrandedCheckbox());
    expect(screen.getByRole('link')).toHaveTextContent(
      'By posting, you agree to TikTok’s Branded Content Policy and Music Usage Confirmation.',
    );
  });

  it('disables the private audience for branded content', async () => {
    const { device } = await enableDisclosure();
    await fireEvent.press(getBrandedCheckbox());
    await choosePrivateAudience(device);
    expect(screen.queryByText('Only me')).toBeNull();
  });

  it('disables branded content for the private audience', async () => {
    const { device } = await enableDisclosure();
    await choosePrivateAudience(device);
    expect(getBrandedCheckbox()).toBeDisabled();
  });
});

describe('editing a scheduled post', () => {
  const post = buildScheduledPost({ source: SOURCE });

  async function editCaption() {
    const context = await openConfirm({ posts: [post], isEditing: true });
    await fireEvent.changeText(screen.getByLabelText('Shorts caption'), 'New caption');
    return context;
  }

  it('changes nothing before it is confirmed', async () => {
    const { getPost } = await editCaption();
    expect(getPost(post.id)).toEqual(post);
  });

  it('confirms the new text at the same time', async () => {
    const { getPost } = await editCaption();
    await pressButton('Schedule 1 post');
    await waitFor(() => expect(getPost(post.id)).toEqual({ ...post, caption: 'New caption', revision: 2 }));
  });

  it('says that the post stays scheduled while offline', async () => {
    const { device } = await editCaption();
    device.system.isOnline.setValue(false);
    expect(await screen.findByText(/stays scheduled without your changes/)).toBeOnTheScreen();
  });

  it('asks before discarding the text', async () => {
    const { device } = await editCaption();
    await pressButton('Close');
    expect(device.system.shownDialogs).toMatchObject([{ title: 'Discard your changes?' }]);
  });
});
