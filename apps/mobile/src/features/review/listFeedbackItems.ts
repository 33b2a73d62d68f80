import type { ReviewComment } from '@creator/contracts/reviewApi';
import { createAuthorColorLookup, getReviewLinkStatus } from '@creator/contracts/reviewRules';
import type { ReviewLink } from '../../domain/reviewLink.ts';

export type FeedbackItem = { key: string; reviewLink: ReviewLink } & (
  | { kind: 'earlierLink' }
  | { kind: 'decision'; decision: NonNullable<ReviewLink['decision']> }
  | { kind: 'comment'; comment: ReviewComment; authorColor: string }
);

function listLinkFeedback(reviewLink: ReviewLink): FeedbackItem[] {
  const { id, decision, comments } = reviewLink;
  const getAuthorColor = createAuthorColorLookup(comments);
  const commentItems = comments.map((comment): FeedbackItem => ({
    kind: 'comment',
    key: comment.id,
    reviewLink,
    comment,
    authorColor: getAuthorColor(comment.authorName),
  }));
  return decision ? [{ kind: 'decision', key: `decision-${id}`, reviewLink, decision }, ...commentItems] : commentItems;
}

/** `reviewLinks` are ordered newest first. An earlier link is listed while it has feedback, or can still be turned off. */
export function listFeedbackItems(reviewLinks: ReviewLink[], now: Date): FeedbackItem[] {
  return reviewLinks.flatMap((reviewLink, index): FeedbackItem[] => {
    const items = listLinkFeedback(reviewLink);
    const hasLinkRow = index > 0 && (items.length > 0 || getReviewLinkStatus(reviewLink, now) === 'active');
    return hasLinkRow ? [{ kind: 'earlierLink', key: reviewLink.id, reviewLink }, ...items] : items;
  });
}
