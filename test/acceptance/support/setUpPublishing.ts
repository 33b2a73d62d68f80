import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildPostSource } from '../../../apps/mobile/src/domain/exportedVideo.ts';
import { linkAccount } from '../../../apps/mobile/src/operations/publishing/linkAccount.ts';
import { pressButton } from '../../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../../apps/mobile/test/renderApp.tsx';
import { buildExportedIdea } from '../../../dev/fakes/records/buildCut.ts';
import { buildPost } from '../../../dev/fakes/records/buildPost.ts';
import { setUpServerProcess } from './setUpServerProcess.ts';

const SAMPLE_VIDEO_PATH = path.join(__dirname, '../../../dev/preview/public/samples/take.mp4');

/** For `findBy…` and `waitFor` calls that wait for the server's worker. */
export const PUBLISH_WAIT_OPTIONS = { timeout: 30_000 };

/** `setUpServerProcess`, with helpers for tests that publish to the fake YouTube. */
export function setUpPublishing() {
  const { createPhone, callServer } = setUpServerProcess();

  /** A Pro user with their own linked channel, on the confirm screen of a YouTube draft that is ready to confirm. */
  async function openConfirmScreen() {
    const video = buildExportedIdea();
    const draft = buildPost({ source: buildPostSource(video) });
    const phone = await createPhone({ tier: 'pro', seed: { ideas: [video.idea], posts: [draft] } });
    const username = `creator${draft.id.slice(0, 8)}`;
    phone.device.disk.files.set(video.cutExport.videoPath, new Uint8Array(readFileSync(SAMPLE_VIDEO_PATH)));
    phone.device.account.platformUsername = username;
    await linkAccount(phone.runtime, draft);
    const { unmount } = await renderApp(phone.runtime, 'PublishConfirm', { postIds: [draft.id] });
    await pressButton('Not made for kids');

    const listChannelPosts = async () =>
      (await callServer('outsideServices.platforms.listReceivedPosts')).filter((post) => post.username === username);
    return { ...phone, draft, closeApp: unmount, listChannelPosts };
  }

  return { createPhone, callServer, openConfirmScreen };
}
