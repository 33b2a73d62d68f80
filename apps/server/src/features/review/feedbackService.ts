import { describeDecision } from '@creator/contracts/reviewRules';
import type { Database } from '../../database/Database.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueNotification } from '../notifications/notificationsService.ts';
import type { CommentInput, DecisionInput } from './feedbackInput.ts';
import { getActiveLink } from './getActiveLink.ts';
import { formatTimestamp } from './page/browser/formatTimestamp.ts';
import type { ReviewDependencies } from './reviewLinksService.ts';
import { listCommentIdempotencyKeys, reviseReviewLink, upsertComment, type ReviewLinkRow } from './reviewRepository.ts';

export const MAX_COMMENT_COUNT = 500;

type LinkChangeContext = {
  transaction: Database;
  link: ReviewLinkRow;
  now: Date;
  notifyCreator: (title: string, body: string) => Promise<void>;
};

/** Reads the link again under its creator's lock, so that no feedback is stored after a revocation. */
async function changeActiveLink(
  { database, clock, jobQueue }: ReviewDependencies,
  token: string,
  applyChange: (context: LinkChangeContext) => Promise<ReviewLinkRow>,
): Promise<ReviewLinkRow> {
  const { id: reviewLinkId, userId } = await getActiveLink({ database, clock }, token);
  return runUserTransaction(database, userId, async (transaction) =>
    applyChange({
      transaction,
      link: await getActiveLink({ database: transaction, clock }, token),
      now: clock.getCurrentTime(),
      notifyCreator: (title, body) =>
        enqueueNotification({ transaction, jobQueue }, userId, {
          title,
          body,
          data: { type: 'reviewActivity', reviewLinkId },
          shouldFallBackToEmail: false,
        }),
    }),
  );
}

export function saveComment(
  dependencies: ReviewDependencies,
  token: string,
  input: CommentInput,
): Promise<ReviewLinkRow> {
  return changeActiveLink(dependencies, token, async ({ transaction, link, now, notifyCreator }) => {
    const idempotencyKeys = await listCommentIdempotencyKeys(transaction, link.id);
    const isNew = !idempotencyKeys.includes(input.idempotencyKey);
    if (isNew && idempotencyKeys.length >= MAX_COMMENT_COUNT) {
      throw new ApiError('limitExceeded', `reviewLinkId (${link.id}) has ${MAX_COMMENT_COUNT} comments`, {
        userMessage: `This link has reached its ${MAX_COMMENT_COUNT} comments. Ask for a new link to add more.`,
      });
    }
    // The audio track can end slightly after the video track, whose duration the link has.
    const outputMs = Math.min(input.outputMs, link.durationMs);
    await upsertComment(transaction, { ...input, outputMs, reviewLinkId: link.id, createdAt: now });
    if (isNew) await notifyCreator(link.title, `${input.authorName} at ${formatTimestamp(outputMs)}: ${input.text}`);
    return reviseReviewLink(transaction, link.id);
  });
}

export function saveDecision(
  dependencies: ReviewDependencies,
  token: string,
  input: DecisionInput,
): Promise<ReviewLinkRow> {
  return changeActiveLink(dependencies, token, async ({ transaction, link, now, notifyCreator }) => {
    if (link.decision?.status === input.status && link.decision.authorName === input.authorName) return link;
    const decision = { ...input, createdAt: now.toISOString() };
    await notifyCreator(link.title, `${describeDecision(decision)}.`);
    return reviseReviewLink(transaction, link.id, { decision });
  });
}
