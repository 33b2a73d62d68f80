import type { ReviewRequest } from '../../domain/reviewRequest.ts';
import type { RequestHandlers } from '../request-queue/RequestHandlers.ts';
import { sendLinkCreation } from './createReviewLink.ts';
import { sendLinkRevocation } from './revokeReviewLink.ts';

export const reviewRequestHandlers: RequestHandlers<ReviewRequest['type']> = {
  createReviewLink: sendLinkCreation,
  revokeReviewLink: sendLinkRevocation,
};
