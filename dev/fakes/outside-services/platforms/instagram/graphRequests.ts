import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readBearerToken, type StepRequest } from '../createStepResponder.ts';
import { createLargeId } from '../largeIds.ts';
import { createNameListSchema } from '../requestSchemas.ts';
import { selectFields } from '../selectFields.ts';
import type { FakeInstagramState } from './FakeInstagramState.ts';
import { UNKNOWN_OBJECT_RESPONSE } from './instagramResponses.ts';

export const GRAPH_PATH = '/instagram/graph/v27.0';
export const SCOPES = {
  basic: 'instagram_business_basic',
  publish: 'instagram_business_content_publish',
  insights: 'instagram_business_manage_insights',
};

/**
 * Requires a long-lived token, and that a `:userId` in the path is its user's. An `expiredToken` fault refuses
 * single requests here and leaves the token valid, because an expired token cannot be renewed.
 */
export function respondToGraphRequest(
  { tokenIssuer, respondToStep }: FakeInstagramState,
  reply: FastifyReply,
  request: Omit<StepRequest, 'grant'>,
): Promise<FastifyReply> {
  const { userId } = z.object({ userId: z.string().optional() }).parse(reply.request.params);
  return respondToStep(reply, {
    ...request,
    grant: tokenIssuer.verifyToken('refresh', readBearerToken(reply.request)),
    handleRequest: (grant, faultKind) =>
      userId && userId !== createLargeId(grant.username)
        ? UNKNOWN_OBJECT_RESPONSE
        : request.handleRequest(grant, faultKind),
  });
}

/** Returns `id` and the fields that the request names. A field that `node` lacks fails the request. */
export function selectRequestedFields(request: FastifyRequest, node: Record<string, unknown>): Record<string, unknown> {
  const { fields } = z.object({ fields: createNameListSchema(',', Object.keys(node)) }).parse(request.query);
  return selectFields(node, ['id', ...fields]);
}
