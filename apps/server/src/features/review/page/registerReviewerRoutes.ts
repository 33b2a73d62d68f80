import { Readable } from 'node:stream';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { buildVideoResponse } from '../../media/buildVideoResponse.ts';
import { commentInputSchema, decisionInputSchema } from '../feedbackInput.ts';
import { saveComment, saveDecision } from '../feedbackService.ts';
import { getActiveLink, InactiveLinkError } from '../getActiveLink.ts';
import type { ReviewDependencies } from '../reviewLinksService.ts';
import { renderFeedback, renderInactiveLinkPage, renderReviewPage } from './renderTemplates.ts';

/** Per client address and route. */
export const MAX_POSTS_PER_MINUTE = 20;
const ACCESS_CHECK_INTERVAL_BYTES = 1_000_000;
const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** Replaces Helmet's policy, whose `upgrade-insecure-requests` would break the page over plain HTTP. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "media-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const PRIVATE_PAGE_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

const tokenParamsSchema = z.object({ token: z.string() });
const postConfig: RouteShorthandOptions['config'] = {
  rateLimit: { max: MAX_POSTS_PER_MINUTE, timeWindow: '1 minute' },
};

/** A player holds one response open for the whole video, so access is checked again while it streams. */
async function* streamWithAccessChecks(
  chunks: AsyncIterable<Uint8Array>,
  verifyAccess: () => Promise<unknown>,
): AsyncIterable<Uint8Array> {
  let uncheckedByteCount = 0;
  for await (const chunk of chunks) {
    uncheckedByteCount += chunk.length;
    if (uncheckedByteCount > ACCESS_CHECK_INTERVAL_BYTES) {
      await verifyAccess();
      uncheckedByteCount = 0;
    }
    yield chunk;
  }
}

/** The routes below a link's URL, whose token is their only credential. `scope` must be an encapsulated plugin. */
export function registerReviewerRoutes(scope: FastifyInstance, dependencies: ReviewDependencies): void {
  const server = scope.withTypeProvider<ZodTypeProvider>();

  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(PRIVATE_PAGE_HEADERS);
    done();
  });

  server.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof InactiveLinkError)) throw error;
    return reply
      .status(error.reason === 'notFound' ? 404 : 410)
      .type(HTML_CONTENT_TYPE)
      .send(renderInactiveLinkPage(error.reason));
  });

  server.get('/:token', { schema: { params: tokenParamsSchema } }, async ({ params }, reply) => {
    const link = await getActiveLink(dependencies, params.token);
    const videoPath = `${server.prefix}/${params.token}/video.mp4`;
    return reply.type(HTML_CONTENT_TYPE).send(await renderReviewPage(dependencies, link, videoPath));
  });

  server.get('/:token/video.mp4', { schema: { params: tokenParamsSchema } }, async (request, reply) => {
    const { token } = request.params;
    const { mediaId } = await getActiveLink(dependencies, token);
    const { statusCode, headers, body } = await buildVideoResponse(dependencies, mediaId, request.headers.range);
    const chunks = body && streamWithAccessChecks(body, () => getActiveLink(dependencies, token));
    // Closes the file also when `chunks` is never read, as for a HEAD request.
    const checkedBody = chunks && Readable.from(chunks, { objectMode: false }).on('close', () => body.destroy());
    return reply.status(statusCode).headers(headers).send(checkedBody);
  });

  server.get(
    '/:token/feedback',
    { schema: { params: tokenParamsSchema, querystring: z.object({ afterRevision: z.coerce.number() }) } },
    async ({ params, query }, reply) => {
      const link = await getActiveLink(dependencies, params.token);
      if (link.revision <= query.afterRevision) return reply.status(204).send();
      return reply.type(HTML_CONTENT_TYPE).send(await renderFeedback(dependencies, link));
    },
  );

  server.post(
    '/:token/comments',
    { config: postConfig, schema: { params: tokenParamsSchema, body: commentInputSchema } },
    async ({ params, body }, reply) => {
      const link = await saveComment(dependencies, params.token, body);
      return reply.type(HTML_CONTENT_TYPE).send(await renderFeedback(dependencies, link));
    },
  );

  server.post(
    '/:token/decision',
    { config: postConfig, schema: { params: tokenParamsSchema, body: decisionInputSchema } },
    async ({ params, body }, reply) => {
      const link = await saveDecision(dependencies, params.token, body);
      return reply.type(HTML_CONTENT_TYPE).send(await renderFeedback(dependencies, link));
    },
  );

  server.get('/*', () => {
    throw new InactiveLinkError('notFound');
  });
}
