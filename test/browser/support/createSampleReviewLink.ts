import { hash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { createSessionRoute, createSignInChallengeRoute } from '@creator/contracts/authApi';
import { prepareUpload } from '../../../apps/server/src/features/media/mediaService.ts';
import { receiveUpload } from '../../../apps/server/src/features/media/receiveUpload.ts';
import { saveComment } from '../../../apps/server/src/features/review/feedbackService.ts';
import {
  createReviewLink,
  listChangedReviewLinks,
  revokeReviewLink,
} from '../../../apps/server/src/features/review/reviewLinksService.ts';

const SAMPLE_VIDEO_URL = new URL('../../../dev/preview/public/samples/take.mp4', import.meta.url);

export const SAMPLE_COMMENTS = [
  { authorName: 'Jordan', outputMs: 5000, text: 'Love this. Hold the text a bit longer?' },
  { authorName: 'Priya', outputMs: 14_000, text: 'Show the plates here so the numbers land.' },
  { authorName: 'Jordan', outputMs: 27_000, text: 'Add our gym tag and it’s good to go.' },
];

async function createUser({ server, outsideServices }) {
  const { nonce } = (await server.inject({ method: 'POST', url: createSignInChallengeRoute.path })).json();
  const payload = await outsideServices.appleIdentity.issueCredential({ appleUserId: randomUUID(), nonce });
  return (await server.inject({ method: 'POST', url: createSessionRoute.path, payload })).json();
}

/** Shares the sample take as a new user of the `server` fixture, without the app. */
export async function createSampleReviewLink(server, { comments = [], ...fields } = {}) {
  const { dependencies } = server;
  const { userId } = await createUser(server);
  const video = await fs.readFile(SAMPLE_VIDEO_URL);
  const { mediaId } = await prepareUpload(dependencies, userId, {
    byteCount: video.length,
    sha256: hash('sha256', video),
  });
  await receiveUpload(dependencies, mediaId, [video]);
  const { id, url } = await createReviewLink(dependencies, userId, {
    idempotencyKey: randomUUID(),
    ideaId: randomUUID(),
    cutId: randomUUID(),
    cutExportId: randomUUID(),
    mediaId,
    title: 'Stop stretching before you lift',
    brandName: 'Maya Lifts',
    ...fields,
  });

  const token = url.split('/').at(-1);
  const addComment = (comment) => saveComment(dependencies, token, { idempotencyKey: randomUUID(), ...comment });
  for (const comment of comments) await addComment(comment);
  return {
    url,
    addComment,
    revokeLink: () => revokeReviewLink(dependencies, userId, id),
    readLink: async () => (await listChangedReviewLinks(dependencies, userId)).reviewLinks[0],
  };
}
