import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildLinkedAccount, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { buildFilmedIdea } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { buildPostSource } from '../../domain/exportedVideo.ts';

const MEMO = {
  audioPath: 'documents/memo.m4a',
  waveformPath: 'documents/memo.json',
  durationMs: 24_000,
  wasInterrupted: false,
};

async function openIdea(idea = buildIdea(), seed = {}) {
  const context = createTestRuntime({ seed: { ...seed, ideas: [idea] } });
  await context.runtime.services.files.writeText(MEMO.audioPath, 'audio');
  await renderApp(context.runtime, 'IdeaDetail', { ideaId: idea.id });
  return { ...context, getIdea: () => context.store.getState().ideas.get(idea.id) };
}

async function editField(label, text) {
  await pressButton('Edit');
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('asks a signed-out user to sign in before building hooks', async () => {
  const { runtime } = await openIdea();
  await pressButton('Build hooks');
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe('SignIn'));
});

it('says that the request for video hooks failed', async () => {
  const { api } = await openIdea(buildIdea(), { account: buildAccount() });
  api.stubError(generateVideoHooksRoute, 'generationFailed');
  await pressButton('Build hooks');
  await screen.findByText('That didn’t use a generation.');
  await pressButton('Back');
  expect(await screen.findByRole('alert', { name: 'Your hooks didn’t come through' })).toBeOnTheScreen();
});

it('warns about a scheduled post whose account link has expired', async () => {
  const video = buildExportedIdea();
  await openIdea(video.idea, {
    account: buildAccount({
      tier: 'pro',
      availablePlatforms: ['youtube'],
      linkedAccounts: [buildLinkedAccount({ status: 'expired' })],
    }),
    posts: [buildScheduledPost({ source: buildPostSource(video) })],
  });
  expect(screen.getByRole('button', { name: /^Shorts.*Needs relink/ })).toBeOnTheScreen();
});

it('releases the playing memo when another screen opens', async () => {
  const { device } = await openIdea(buildIdea({ memo: MEMO }));
  await pressButton('Play memo');
  expect(device.audio.playbackState.isPlaying).toBe(true);
  await pressButton('Edit');
  await waitFor(() => expect(device.audio.playbackState).toBeNull());
});

it('says when the audio of the memo is missing', async () => {
  await openIdea(buildIdea({ memo: { ...MEMO, audioPath: 'documents/missing.m4a' } }));
  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});

it('saves an edited title on one line', async () => {
  const { getIdea } = await openIdea();
  await editField('Title', ' Skip\r\nthe mat ');
  await pressButton('Save');
  expect(getIdea().title).toBe('Skip the mat');
});

it('removes a sentence from the summary when it is deleted from the transcript', async () => {
  const transcript = 'Skip the mat. Dana hurt her back.';
  const { getIdea } = await openIdea(buildIdea({ transcript, summary: transcript }));
  await editField('What you wrote', 'Skip the mat.');
  await pressButton('Save');
  await waitFor(() => expect(getIdea().summary).toBe('Skip the mat.'));
});

it('keeps a summary that the user wrote when the transcript changes', async () => {
  const { getIdea } = await openIdea(buildIdea({ summary: 'My own words.', isSummaryEdited: true }));
  await editField('What you wrote', 'Skip the mat.');
  await pressButton('Save');
  expect(getIdea().summary).toBe('My own words.');
});

it('remembers that the user wrote the summary', async () => {
  const { getIdea } = await openIdea();
  await editField('Distilled idea', 'My own words.');
  await pressButton('Save');
  expect(getIdea()).toMatchObject({ summary: 'My own words.', isSummaryEdited: true });
});

it('replaces the user’s summary on "Distill it again"', async () => {
  await openIdea(buildIdea({ transcript: 'Um, skip the mat.', summary: 'My own words.', isSummaryEdited: true }));
  await pressButton('Edit');
  await pressButton('Distill it again');
  await waitFor(() => expect(screen.getByLabelText('Distilled idea')).toHaveDisplayValue('Skip the mat.'));
});

it('refuses a summary over the limit', async () => {
  await openIdea();
  await editField('Distilled idea', 'a'.repeat(810));
  await screen.findByText('That’s 10 characters over the limit of 800.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('adds the idea to a new series', async () => {
  const { device } = await openIdea();
  device.system.dialogAnswers.text = 'Gym myths';
  await pressButton(/^Series/);
  await pressButton('New series');
  expect(await screen.findByRole('button', { name: /^Series.*Gym myths/ })).toBeOnTheScreen();
});

it('lists what is lost before deleting', async () => {
  const { device } = await openIdea(buildFilmedIdea({ memo: MEMO }).idea);
  Object.assign(device.system.dialogAnswers, { menuLabel: 'Delete idea', isConfirmed: false });
  await pressButton('More actions');
  await waitFor(() =>
    expect(device.system.shownDialogs.at(-1).message).toBe(
      'Its memo, 1 hook, 1 script and 1 take will be gone for good.',
    ),
  );
});

it('leaves the screen after deleting', async () => {
  const { device, runtime, getIdea } = await openIdea();
  device.system.dialogAnswers.menuLabel = 'Delete idea';
  await pressButton('More actions');
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe('Today'));
  expect(getIdea()).toBeUndefined();
});

it('offers a way back when the idea is deleted from another screen', async () => {
  const idea = buildIdea();
  const { runtime, store } = await openIdea(idea);
  store.deleteRecord('ideas', idea.id);
  await screen.findByText('This idea was deleted');
  await pressButton('Back');
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe('Today'));
});

it('swipes back only from the edge, so that a drag on the waveform seeks', async () => {
  const { runtime } = await openIdea(buildIdea({ memo: MEMO }));
  expect(runtime.navigation.getCurrentOptions().fullScreenGestureEnabled).toBe(false);
});
