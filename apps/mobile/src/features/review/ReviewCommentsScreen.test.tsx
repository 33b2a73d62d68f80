import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { createReviewLinkRoute, revokeReviewLinkRoute } from '@creator/contracts/reviewApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildReviewComment, buildReviewLink } from '../../../../../dev/fakes/records/buildReviewLink.ts';
import { createCutFixture } from '../../../test/createCutFixture.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { copyCutEdit } from '../../domain/cut.ts';

/** In the second beat, which follows 2 s of removals. */
const COMMENT = buildReviewComment({ outputMs: 1200, text: 'Slower here' });
const COMMENT_LABEL = 'Jordan at 0:01: Slower here';
const BEHIND_SHEET = { includeHiddenElements: true };

/** Opens First Cut with an exported cut. With `linkFields`, the export has a link. */
async function openCut({ tier = 'studio', linkFields } = {}) {
  const fixture = await createCutFixture({ seed: { account: buildAccount({ tier }) } });
  const { runtime, store, api, reference, getIdeaCut } = fixture;
  const updateCut = (recipe) => store.updateRecord('ideas', reference.ideaId, (idea) => void recipe(idea.cuts[0]));
  const cutExport = { ...buildExportedIdea().cutExport, edit: copyCutEdit(getIdeaCut().cut) };
  await runtime.services.files.writeText(cutExport.videoPath, 'mp4');
  updateCut((cut) => cut.exports.push(cutExport));
  const link = buildReviewLink({ ...reference, cutExportId: cutExport.id, ...linkFields });
  if (linkFields) store.saveRecord('reviewLinks', link);
  api.stubResponse(prepareUploadRoute, {
    status: 'awaitingUpload',
    mediaId: crypto.randomUUID(),
    uploadUrl: 'http://api.test/upload',
  });
  api.stubResponse({ method: 'PUT', path: '/upload' }, {});
  api.stubResponse(createReviewLinkRoute, ({ body }) => ({ ...link, cutExportId: body.cutExportId }));
  await renderApp(runtime, 'FirstCut', reference);
  return { ...fixture, link, updateCut, getRoute: () => runtime.navigation.getCurrentRoute() };
}

async function openSheet(options) {
  const fixture = await openCut(options);
  await pressButton('Review link');
  return fixture;
}

function restoreRemovals(cut) {
  cut.clips[0].removedRanges = [];
}

describe('sharing', () => {
  it('leads a Pro user to the Studio paywall', async () => {
    const { getRoute } = await openSheet({ tier: 'pro' });
    await pressButton('Unlock with Studio');
    await waitFor(() => expect(getRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'reviewLinks' } }));
  });

  it('exports an edited cut before creating its link', async () => {
    const { api, updateCut, getIdeaCut } = await openCut();
    updateCut(restoreRemovals);
    await pressButton('Review link');
    await pressButton('Create review link');
    await screen.findByRole('button', { name: 'Share review link' });
    expect(api.listRequests(createReviewLinkRoute)).toMatchObject([
      { body: { cutExportId: getIdeaCut().cut.exports[1].id } },
    ]);
  });

  it('shows the upload’s progress', async () => {
    const { runtime } = await openSheet();
    runtime.services.uploader.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.42));
    await pressButton('Create review link');
    expect(await screen.findByText('42%')).toBeOnTheScreen();
  });

  it('creates no link when the upload completes just as it is cancelled', async () => {
    const { runtime, api } = await openSheet();
    runtime.services.uploader.uploadFile = ({ onProgress, signal }) =>
      new Promise((resolve) => {
        onProgress(1);
        signal.addEventListener('abort', () => resolve({ status: 'responded', statusCode: 200, body: '{}' }));
      });
    await pressButton('Create review link');
    await screen.findByText('100%');
    await pressButton('Cancel upload');
    await screen.findByRole('button', { name: 'Create review link' });
    expect(api.listRequests(createReviewLinkRoute)).toEqual([]);
  });

  it('shows why the server refused the upload', async () => {
    const { api } = await openSheet();
    api.stubError(prepareUploadRoute, 'limitExceeded', { userMessage: 'Your storage is full.' });
    await pressButton('Create review link');
    expect(await screen.findByText('Your storage is full.')).toBeOnTheScreen();
  });

  it('creates a link that was requested offline after reconnecting', async () => {
    const { device } = await openSheet();
    device.system.isOnline.setValue(false);
    await pressButton('Create review link');
    await screen.findByText('Offline — queued');
    device.system.isOnline.setValue(true);
    expect(await screen.findByText('Review link is live')).toBeOnTheScreen();
  });

  it('opens the sheet of a queued link from the outbox', async () => {
    const { runtime, device, getRoute } = await openSheet();
    device.system.isOnline.setValue(false);
    await pressButton('Create review link');
    await screen.findByText('Offline — queued');
    runtime.navigation.navigate('Outbox');
    await fireEvent.press(await screen.findByText('Queued'));
    await waitFor(() => expect(getRoute().name).toBe('ReviewComments'));
  });

  it('copies the link', async () => {
    const { device, link } = await openSheet({ linkFields: {} });
    await pressButton('Copy link');
    await waitFor(() => expect(device.sharing.clipboardText).toBe(link.url));
  });

  it('still shares an active link after a downgrade', async () => {
    const { device, link } = await openSheet({ tier: 'free', linkFields: {} });
    await pressButton('Share review link');
    await waitFor(() => expect(device.sharing.sharedTexts).toEqual([link.url]));
  });

  it('says when the link shows an earlier edit', async () => {
    const { updateCut } = await openSheet({ linkFields: {} });
    updateCut(restoreRemovals);
    expect(await screen.findByText(/before your latest edits/)).toBeOnTheScreen();
  });
});

describe('revoking', () => {
  it('says that the link is still live until the server confirms', async () => {
    const { api, device, link } = await openSheet({ linkFields: {} });
    api.stubResponse(revokeReviewLinkRoute, { reviewLink: { ...link, revision: 2, revokedAt: link.createdAt } });
    device.system.isOnline.setValue(false);
    device.system.dialogAnswers.menuLabel = 'Turn off link';
    await pressButton('Link options');
    await screen.findByText('Review link is still live');
    device.system.isOnline.setValue(true);
    expect(await screen.findByText('Review link is off')).toBeOnTheScreen();
  });

  it('does nothing without confirmation', async () => {
    const { store, device } = await openSheet({ linkFields: {} });
    Object.assign(device.system.dialogAnswers, { menuLabel: 'Turn off link', isConfirmed: false });
    await pressButton('Link options');
    await waitFor(() => expect(device.system.shownDialogs.at(-1).title).toBe('Turn off this link?'));
    expect(store.getState().queuedRequests.size).toBe(0);
  });
});

describe('comments', () => {
  const linkFields = { comments: [COMMENT] };

  it('counts an unread comment and an unread decision', async () => {
    const decision = { status: 'approved', authorName: 'Priya', createdAt: COMMENT.createdAt };
    await openCut({ linkFields: { ...linkFields, decision } });
    expect(await screen.findByRole('button', { name: 'Comments, 2 new' })).toBeOnTheScreen();
  });

  it('clears the unread count once the sheet has been open', async () => {
    await openCut({ linkFields });
    await pressButton('Comments, 1 new');
    await pressButton('Close');
    expect(await screen.findByRole('button', { name: 'Comments' })).toHaveAccessibleName('Comments');
  });

  it('lists the comments of an earlier link', async () => {
    const { store, link } = await openSheet({ linkFields });
    store.saveRecord('reviewLinks', { ...link, id: crypto.randomUUID(), createdAt: COMMENT.createdAt, comments: [] });
    await screen.findByText('Earlier link is live');
    expect(screen.getByText('Slower here')).toBeOnTheScreen();
  });

  it('seeks to the commented moment after the cut was edited', async () => {
    const { updateCut } = await openCut({ linkFields });
    updateCut(restoreRemovals);
    await pressButton('Review link');
    await pressButton(COMMENT_LABEL);
    await screen.findByText('Now at 0:03, after your edits');
    expect(await screen.findByText('0:03', BEHIND_SHEET)).toBeOnTheScreen();
  });

  it('says when the commented moment was cut', async () => {
    const { updateCut } = await openCut({ linkFields });
    updateCut((cut) => (cut.clips[0].removedRanges[1].endMs = 4000));
    await pressButton('Review link');
    await pressButton(COMMENT_LABEL);
    expect(await screen.findByText('You’ve since cut this moment')).toBeOnTheScreen();
  });

  it('closes the sheet to play from a comment', async () => {
    await openSheet({ linkFields });
    await pressButton(COMMENT_LABEL);
    await pressButton('Play from here');
    await waitFor(() => expect(screen.getByTestId('cut-player').props.isPlaying).toBe(true));
  });

  it('opens a reshoot of the commented beat', async () => {
    const { getRoute } = await openSheet({ linkFields });
    await pressButton(COMMENT_LABEL);
    await pressButton('Reshoot this beat');
    await waitFor(() => expect(getRoute()).toMatchObject({ name: 'BeatReshoot', params: { beatIndex: 1 } }));
  });
});
