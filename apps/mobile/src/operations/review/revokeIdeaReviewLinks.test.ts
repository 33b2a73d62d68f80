import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildReviewLink } from '../../../../../dev/fakes/records/buildReviewLink.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { enqueueLinkCreation } from './createReviewLink.ts';
import { revokeIdeaReviewLinks } from './revokeIdeaReviewLinks.ts';

const { idea, cut, cutExport } = buildExportedIdea();
const source = { ideaId: idea.id, cutId: cut.id, cutExportId: cutExport.id };
const link = buildReviewLink(source);

it('queues the revocation for the link’s account while signed out', () => {
  const { runtime, store } = createTestRuntime({ seed: { reviewLinks: [link] } });
  revokeIdeaReviewLinks(runtime, idea.id);
  expect([...store.getState().queuedRequests.values()]).toMatchObject([
    { userId: link.userId, payload: { type: 'revokeReviewLink', reviewLinkId: link.id } },
  ]);
});

it('deletes only the links of that idea', () => {
  const otherLink = buildReviewLink({ ...source, ideaId: crypto.randomUUID() });
  const { runtime, store } = createTestRuntime({ seed: { reviewLinks: [link, otherLink] } });
  revokeIdeaReviewLinks(runtime, idea.id);
  expect([...store.getState().reviewLinks.values()]).toEqual([otherLink]);
});

it('drops a link that has not been created yet', () => {
  const { runtime, store } = createTestRuntime({ seed: { account: buildAccount({ tier: 'studio' }) } });
  enqueueLinkCreation(runtime, source);
  revokeIdeaReviewLinks(runtime, idea.id);
  expect(store.getState().queuedRequests.size).toBe(0);
});

it('keeps the links of the idea’s other cuts when one cut is deleted', () => {
  const otherLink = buildReviewLink({ ...source, cutId: crypto.randomUUID() });
  const { runtime, store } = createTestRuntime({ seed: { reviewLinks: [link, otherLink] } });
  revokeIdeaReviewLinks(runtime, idea.id, cut.id);
  expect([...store.getState().reviewLinks.values()]).toEqual([otherLink]);
});
