import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import { listChangedReviewLinksRoute } from '@creator/contracts/reviewApi';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteIdea } from '../../apps/mobile/src/operations/ideas/deleteIdea.ts';
import { syncServerState } from '../../apps/mobile/src/operations/syncServerState.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { PUBLISH_WAIT_OPTIONS } from './support/setUpPublishing.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const SAMPLE_VIDEO = new Uint8Array(readFileSync(path.join(__dirname, '../../dev/preview/public/samples/take.mp4')));

const { createPhone, callServer } = setUpServerProcess();

async function requestLink(videoBytes) {
  const { idea, cut, cutExport } = buildExportedIdea();
  const phone = await createPhone({ tier: 'studio', seed: { ideas: [idea] } });
  phone.device.disk.files.set(cutExport.videoPath, videoBytes);
  await renderApp(phone.runtime, 'FirstCut', { ideaId: idea.id, cutId: cut.id });
  await pressButton('Review link');
  await pressButton('Create review link');
  return { ...phone, idea };
}

/** Leaves the sheet open. `url` is what the share sheet received. */
async function shareLink() {
  const phone = await requestLink(SAMPLE_VIDEO);
  await pressButton('Share review link');
  return { ...phone, url: phone.device.sharing.sharedTexts[0] };
}

/** Sends the request of the review page's script. */
function postAsReviewer(url, fields) {
  const body = JSON.stringify({ authorName: 'Jordan', ...fields });
  return globalThis.nodeFetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
}

const postComment = (url, text) =>
  postAsReviewer(`${url}/comments`, { idempotencyKey: crypto.randomUUID(), text, outputMs: 5000 });
const getVideoStatusCode = async (url) => (await globalThis.nodeFetch(`${url}/video.mp4`, { method: 'HEAD' })).status;

it('shows a reviewer’s comment at 0:05 on the Cut screen', async () => {
  const { runtime, url } = await shareLink();
  await pressButton('Close');
  await postComment(url, 'Hold the text longer');
  await syncServerState(runtime);
  await pressButton('Comments, 1 new');
  expect(await screen.findByRole('button', { name: 'Jordan at 0:05: Hold the text longer' })).toBeOnTheScreen();
});

it('shows a reviewer’s approval in the open sheet without a push', async () => {
  const { url } = await shareLink();
  await postAsReviewer(`${url}/decision`, { status: 'approved' });
  expect(await screen.findByText('Jordan approved this cut', {}, PUBLISH_WAIT_OPTIONS)).toBeOnTheScreen();
});

it('pushes a comment to the creator', async () => {
  const { runtime, url } = await shareLink();
  await runtime.api.sendRequest(setPushTokenRoute, { body: { pushToken: 'ab'.repeat(32) } });
  await postComment(url, 'Show the plates');
  await waitFor(async () => {
    const pushes = await callServer('outsideServices.notifications.listPushes');
    expect(pushes).toContainEqual(expect.objectContaining({ body: 'Jordan at 0:05: Show the plates' }));
  }, PUBLISH_WAIT_OPTIONS);
});

it('creates no link when the upload fails', async () => {
  const { runtime } = await requestLink(SAMPLE_VIDEO.slice(0, 100));
  await screen.findByText('No link was created');
  const { data } = await runtime.api.sendRequest(listChangedReviewLinksRoute, { query: {} });
  expect(data.reviewLinks).toEqual([]);
});

it('stops the video but keeps the comments when the link is turned off', async () => {
  const { device, url } = await shareLink();
  await postComment(url, 'Hold the text longer');
  device.system.dialogAnswers.menuLabel = 'Turn off link';
  await pressButton('Link options');
  await screen.findByText('Review link is off');
  expect(await getVideoStatusCode(url)).toBe(410);
  expect(screen.getByText('Hold the text longer')).toBeOnTheScreen();
});

it('revokes the link of an idea that was deleted offline', async () => {
  const { runtime, device, idea, url } = await shareLink();
  device.system.isOnline.setValue(false);
  deleteIdea(runtime, idea.id);
  expect(await getVideoStatusCode(url)).toBe(200);
  device.system.isOnline.setValue(true);
  await waitFor(async () => expect(await getVideoStatusCode(url)).toBe(410));
});
