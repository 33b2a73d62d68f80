import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { consentFormSchema } from './consentPage.ts';

const MAX_REDIRECT_COUNT = 5;

const authorizationSchema = consentFormSchema.extend({ authorizationUrl: z.url(), redirectUrl: z.url() });

/**
 * The fake device's OAuth browser calls this route. It submits the consent form at `authorizationUrl`, then
 * follows redirects until one leads to `redirectUrl`. It sends requests only to the fakes and to `apiUrl`.
 */
export function registerFakeBrowser(server: FastifyInstance, apiUrl: string): void {
  server.post('/device/authorizations', async (request, reply) => {
    const { authorizationUrl, redirectUrl, answer, username } = authorizationSchema.parse(request.body);
    const allowedOrigins = [server.listeningOrigin, apiUrl];
    const formSubmission = { method: 'POST', body: new URLSearchParams({ answer, username }) };

    let url = new URL(authorizationUrl);
    for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount += 1) {
      if (!allowedOrigins.includes(url.origin)) {
        return reply.status(400).send({ message: `origin (${url.origin}) is neither a fake nor the server` });
      }
      const response = await fetch(url, { redirect: 'manual', ...(redirectCount === 0 && formSubmission) });
      const responseText = await response.text();
      const location = response.headers.get('Location');
      if (!location) {
        return reply
          .status(400)
          .send({ message: `${url.pathname} responded with ${response.status}: ${responseText}` });
      }
      if (location.startsWith(redirectUrl)) return { finalUrl: location };
      url = new URL(location, url);
    }
    return reply.status(400).send({ message: `redirectUrl was not reached within ${MAX_REDIRECT_COUNT} redirects` });
  });
}
