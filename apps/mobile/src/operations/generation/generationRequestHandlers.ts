import type { GenerationRequest } from '../../domain/generationRequest.ts';
import type { RequestHandlers } from '../request-queue/RequestHandlers.ts';

export const generationRequestHandlers: RequestHandlers<GenerationRequest['type']> = {};
