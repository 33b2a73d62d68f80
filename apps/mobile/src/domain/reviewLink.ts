import { instantSchema } from '@creator/contracts/primitives';
import { serverReviewLinkSchema } from '@creator/contracts/reviewApi';
import { z } from 'zod';
import { areCutEditsEqual, type Cut } from './cut.ts';

/** The device's copy of a link with its comments. It stays after the server has deleted the link. */
export const reviewLinkSchema = serverReviewLinkSchema.extend({
  /** The account that created the link, which is the only one that can revoke it. */
  userId: z.uuid(),
  /** The `createdAt` of the newest comment or decision that the user has seen. */
  readUntil: instantSchema.nullable(),
});
export type ReviewLink = z.infer<typeof reviewLinkSchema>;

export function isFeedbackUnread({ createdAt }: { createdAt: string }, readUntil: string | null): boolean {
  return readUntil === null || createdAt > readUntil;
}

/** The `createdAt` of each unread comment and of an unread decision, oldest first. */
export function listUnreadTimes({ comments, decision, readUntil }: ReviewLink): string[] {
  return (decision ? [...comments, decision] : comments)
    .filter((feedback) => isFeedbackUnread(feedback, readUntil))
    .map(({ createdAt }) => createdAt)
    .sort();
}

/** False once the cut has been edited after the link was created. */
export function isLinkToCurrentCut({ cutExportId }: ReviewLink, cut: Cut): boolean {
  return cut.exports.some(({ id, edit }) => id === cutExportId && areCutEditsEqual(edit, cut));
}
