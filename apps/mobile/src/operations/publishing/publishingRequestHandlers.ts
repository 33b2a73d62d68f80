import type { PublishingRequest } from '../../domain/publishingRequest.ts';
import type { RequestHandlers } from '../request-queue/RequestHandlers.ts';
import { sendCancellation } from './cancelPost.ts';
import { sendPostDraftsRequest } from './generatePostDrafts.ts';
import { sendFailureResolution } from './retryPost.ts';
import { sendConfirmation } from './sendConfirmation.ts';

export const publishingRequestHandlers: RequestHandlers<PublishingRequest['type']> = {
  generatePostDrafts: sendPostDraftsRequest,
  confirmPost: sendConfirmation,
  retryPost: sendFailureResolution,
  markPostPublished: sendFailureResolution,
  cancelPost: sendCancellation,
};
