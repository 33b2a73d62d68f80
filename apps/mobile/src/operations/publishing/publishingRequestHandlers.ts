import type { PublishingRequest } from '../../domain/publishingRequest.ts';
import type { RequestHandlers } from '../request-queue/RequestHandlers.ts';

export const publishingRequestHandlers: RequestHandlers<PublishingRequest['type']> = {};
