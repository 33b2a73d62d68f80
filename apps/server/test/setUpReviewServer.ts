import { randomUUID } from 'node:crypto';
import {
  createReviewLinkRoute,
  listChangedReviewLinksRoute,
  revokeReviewLinkRoute,
} from '@creator/contracts/reviewApi';
import { SAMPLE_VIDEO, setUpPublishingServer } from './setUpPublishingServer.ts';

/** `setUpPublishingServer`, with functions for the requests of a creator's app and of a reviewer's browser. */
export async function setUpReviewServer() {
  const testServer = await setUpPublishingServer();
  const { server, callRoute, createUser, prepareUpload, putVideo } = testServer;
  let reviewerCount = 0;

  /** A user with a stored video. */
  async function createUploader({ tier = 'studio', video = SAMPLE_VIDEO } = {}) {
    const user = await createUser({ tier });
    const { mediaId, uploadUrl } = await prepareUpload(user, video);
    await putVideo(uploadUrl, video);
    return { ...user, mediaId };
  }

  function requestLink(user, fields) {
    const body = {
      idempotencyKey: randomUUID(),
      ideaId: randomUUID(),
      cutId: randomUUID(),
      cutExportId: randomUUID(),
      mediaId: user.mediaId,
      title: 'Three squat cues',
      brandName: 'Maya Lifts',
      ...fields,
    };
    return callRoute(createReviewLinkRoute, { user, body });
  }

  /** Resolves to a new user's link with its `creator` and URL `path`, which is what the functions below take. */
  async function createLink({ video, ...fields } = {}) {
    const creator = await createUploader({ video });
    const { body: link } = await requestLink(creator, fields);
    return { ...link, creator, path: new URL(link.url).pathname };
  }

  async function listLinks(user, cursor) {
    return (await callRoute(listChangedReviewLinksRoute, { user, query: { cursor } })).body;
  }

  async function getLink({ id, creator }) {
    return (await listLinks(creator)).reviewLinks.find((link) => link.id === id);
  }

  async function revokeLink({ id, creator }) {
    return (await callRoute(revokeReviewLinkRoute, { user: creator, params: { reviewLinkId: id } })).body.reviewLink;
  }

  /** Each injected request claims its own client address by default, so tests do not share a rate limit. */
  function postFeedback(url, payload, remoteAddress = `192.0.2.${(reviewerCount += 1)}`) {
    return server.inject({ method: 'POST', url, payload, remoteAddress });
  }

  function postComment(link, { remoteAddress, ...fields } = {}) {
    const comment = { idempotencyKey: randomUUID(), authorName: 'Jordan', text: 'Love this.', outputMs: 5000 };
    return postFeedback(`${link.path}/comments`, { ...comment, ...fields }, remoteAddress);
  }

  function postDecision(link, fields) {
    return postFeedback(`${link.path}/decision`, { status: 'approved', authorName: 'Jordan', ...fields });
  }

  return {
    ...testServer,
    createUploader,
    requestLink,
    createLink,
    listLinks,
    getLink,
    revokeLink,
    postComment,
    postDecision,
  };
}
