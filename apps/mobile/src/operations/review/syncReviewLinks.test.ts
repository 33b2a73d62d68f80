import { listChangedReviewLinksRoute } from '@creator/contracts/reviewApi';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildReviewComment, buildReviewLink } from '../../../../../dev/fakes/records/buildReviewLink.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { listUnreadTimes } from '../../domain/reviewLink.ts';
import { syncReviewLinks } from './syncReviewLinks.ts';

const { idea, cut, cutExport } = buildExportedIdea();
const comment = buildReviewComment();
const link = buildReviewLink({
  ideaId: idea.id,
  cutId: cut.id,
  cutExportId: cutExport.id,
  revision: 2,
  comments: [comment],
  readUntil: comment.createdAt,
});

/** Serves one link per page. Resolves to the state after the sync. */
async function syncServerLinks(serverLinks) {
  const { runtime, store, api } = createTestRuntime({
    seed: { ideas: [idea], reviewLinks: [link], account: buildAccount() },
  });
  api.stubResponse(listChangedReviewLinksRoute, ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return { reviewLinks: [serverLinks[index]], cursor: String(index + 1), hasMore: index + 1 < serverLinks.length };
  });
  await syncReviewLinks(runtime);
  return store.getState();
}

it('leaves only a new comment unread', async () => {
  const newComment = buildReviewComment({ createdAt: '2027-01-22T10:00:00.000Z' });
  const { reviewLinks } = await syncServerLinks([{ ...link, revision: 3, comments: [newComment, comment] }]);
  expect(listUnreadTimes(reviewLinks.get(link.id))).toEqual([newComment.createdAt]);
});

it('ignores a reply that is older than the stored link', async () => {
  const { reviewLinks } = await syncServerLinks([{ ...link, revision: 1, comments: [] }]);
  expect(reviewLinks.get(link.id).comments).toEqual([comment]);
});

it('does not store the link of a deleted idea', async () => {
  const { reviewLinks } = await syncServerLinks([{ ...link, id: crypto.randomUUID(), ideaId: crypto.randomUUID() }]);
  expect([...reviewLinks.keys()]).toEqual([link.id]);
});

it('stores the cursor of the last page', async () => {
  const { account } = await syncServerLinks([link, { ...link, id: crypto.randomUUID() }]);
  expect(account.syncCursors.reviewLinks).toBe('2');
});
