import { PLATFORM_NAMES, type Platform } from '@creator/contracts/platforms';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { buildUrl } from '../../../../apps/server/src/adapters/platforms/platformHttp.ts';

export const consentFormSchema = z.object({
  answer: z.enum(['allow', 'deny']),
  username: z
    .string()
    .trim()
    .regex(/^[\w.-]+$/),
});

type ConsentPageOptions<Query> = {
  platform: Platform;
  path: string;
  /** Accepts only an authorization request that the platform accepts. */
  querySchema: z.ZodType<Query>;
  issueCode: (query: Query, username: string) => string;
};

function renderConsentPage(platform: Platform): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake ${PLATFORM_NAMES[platform]}</title>
<style>form { display: grid; gap: 16px; margin: 24px } form, input, button { font: 17px system-ui; padding: 12px }</style>
<form method="post">
  <h1>Fake ${PLATFORM_NAMES[platform]}</h1>
  <label for="username">Username</label>
  <input id="username" name="username" value="mayalifts" autocapitalize="none" required>
  <button name="answer" value="allow">Allow</button>
  <button name="answer" value="deny">Deny</button>
</form>`;
}

/** Serves an authorization endpoint: a form that posts to its own URL, which then redirects with the answer. */
export function registerConsentPage<Query extends { redirect_uri: string; state: string }>(
  server: FastifyInstance,
  { platform, path, querySchema, issueCode }: ConsentPageOptions<Query>,
): void {
  server.get(path, (request, reply) => {
    querySchema.parse(request.query);
    return reply.type('text/html; charset=utf-8').send(renderConsentPage(platform));
  });

  server.post(path, (request, reply) => {
    const query = querySchema.parse(request.query);
    const { answer, username } = consentFormSchema.parse(request.body);
    const result: Record<string, string> =
      answer === 'allow' ? { code: issueCode(query, username) } : { error: 'access_denied' };
    return reply.redirect(buildUrl(query.redirect_uri, { state: query.state, ...result }), 303);
  });
}
