import path from 'node:path';
import { REVIEW_LINK_LIFETIME_DAYS } from '@creator/contracts/reviewApi';
import {
  createAuthorColorLookup,
  describeDecision,
  formatFeedbackAge,
  getNameInitial,
} from '@creator/contracts/reviewRules';
import { Eta } from 'eta';
import { MAX_AUTHOR_NAME_LENGTH, MAX_COMMENT_LENGTH } from '../feedbackInput.ts';
import type { InactiveLinkReason } from '../getActiveLink.ts';
import { listComments, type ReviewDependencies } from '../reviewLinksService.ts';
import type { ReviewLinkRow } from '../reviewRepository.ts';
import { formatShortDate } from './browser/formatShortDate.ts';
import { formatTimestamp } from './browser/formatTimestamp.ts';

const INACTIVE_LINK_TEXTS: Record<InactiveLinkReason, { title: string; message: string; iconName: string }> = {
  expired: {
    title: 'This link has expired',
    message: `Review links last ${REVIEW_LINK_LIFETIME_DAYS} days. Ask the person who sent it for a new one.`,
    iconName: 'clock',
  },
  revoked: {
    title: 'This link was turned off',
    message: 'The video is no longer shared here. Ask the person who sent it for a new link.',
    iconName: 'unlinked',
  },
  notFound: {
    title: 'We can’t find this link',
    message: 'Check that you have the whole address, or ask the person who sent it for a new one.',
    iconName: 'unlinked',
  },
};

const templates = new Eta({ views: path.join(import.meta.dirname, 'templates'), cache: true, rmWhitespace: true });

async function buildFeedbackData({ database, clock }: ReviewDependencies, link: ReviewLinkRow): Promise<object> {
  const { decision, revision } = link;
  const now = clock.getCurrentTime();
  const comments = await listComments(database, link.id);
  const getAuthorColor = createAuthorColorLookup(comments);
  return {
    revision,
    decision: decision && {
      status: decision.status,
      description: describeDecision(decision),
      age: formatFeedbackAge(decision.createdAt, now),
    },
    comments: comments.map((comment) => ({
      ...comment,
      initial: getNameInitial(comment.authorName),
      color: getAuthorColor(comment.authorName),
      timestamp: formatTimestamp(comment.outputMs),
      age: formatFeedbackAge(comment.createdAt, now),
    })),
  };
}

/** The part of the page with the decision and the comments, which the script replaces when it changes. */
export async function renderFeedback(dependencies: ReviewDependencies, link: ReviewLinkRow): Promise<string> {
  return templates.render('feedback', await buildFeedbackData(dependencies, link));
}

export async function renderReviewPage(
  dependencies: ReviewDependencies,
  link: ReviewLinkRow,
  videoPath: string,
): Promise<string> {
  return templates.render('review', {
    title: link.title,
    brandName: link.brandName,
    brandInitial: getNameInitial(link.brandName),
    expiresAt: link.expiresAt.toISOString(),
    expiryDate: formatShortDate(link.expiresAt),
    videoPath,
    durationMs: link.durationMs,
    duration: formatTimestamp(link.durationMs),
    maxAuthorNameLength: MAX_AUTHOR_NAME_LENGTH,
    maxCommentLength: MAX_COMMENT_LENGTH,
    feedback: await buildFeedbackData(dependencies, link),
  });
}

export function renderInactiveLinkPage(reason: InactiveLinkReason): string {
  return templates.render('inactiveLink', INACTIVE_LINK_TEXTS[reason]);
}
