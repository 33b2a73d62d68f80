import type { ReviewComment, ReviewDecision } from './reviewApi.ts';

const AUTHOR_COLORS = ['#7CC2FF', '#FF9CC8', '#C9F05B', '#C4A9FF', '#FFA060', '#6BE3DF', '#FFD43F'] as const;

export type ReviewLinkStatus = 'active' | 'expired' | 'revoked';

export function getReviewLinkStatus(
  { expiresAt, revokedAt }: { expiresAt: Date | string; revokedAt: Date | string | null },
  now: Date,
): ReviewLinkStatus {
  if (revokedAt !== null) return 'revoked';
  return new Date(expiresAt) <= now ? 'expired' : 'active';
}

export function getNameInitial(name: string): string {
  const [firstCharacter = ''] = name.toUpperCase();
  return firstCharacter;
}

/** Colors follow the order of the authors' first comments, so the page and the app agree, and a color never changes. */
export function createAuthorColorLookup(comments: readonly ReviewComment[]): (authorName: string) => string {
  const oldestFirst = [...comments].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  const authorKeys = [...new Set(oldestFirst.map(({ authorName }) => authorName.toLowerCase()))];
  return (authorName) =>
    AUTHOR_COLORS[authorKeys.indexOf(authorName.toLowerCase()) % AUTHOR_COLORS.length] ?? AUTHOR_COLORS[0];
}

export function describeDecision({ status, authorName }: ReviewDecision): string {
  return status === 'approved' ? `${authorName} approved this cut` : `${authorName} requested changes`;
}

/** Such as "20m ago". */
export function formatFeedbackAge(createdAt: string, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - Date.parse(createdAt)) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount}m ago`;
  return hourCount < 24 ? `${hourCount}h ago` : `${Math.floor(hourCount / 24)}d ago`;
}
