import { afterEach, expect, it, jest } from '@jest/globals';
import Fastify from 'fastify';
import { createFakeAppleIdentity } from '../../../../../dev/fakes/outside-services/fakeAppleIdentity.ts';
import { createAppleIdentityClient } from './createAppleIdentityClient.ts';

afterEach(() => {
  jest.restoreAllMocks();
});

/** Each fake has its own signing key. */
async function startApple(port = 0) {
  const apple = createFakeAppleIdentity();
  const server = Fastify();
  server.addHook('onRequest', async (_request, reply) => void reply.header('Connection', 'close'));
  apple.registerRoutes(server);
  const baseUrl = await server.listen({ host: '127.0.0.1', port });
  const { identityToken } = await apple.issueCredential({ appleUserId: 'maya', nonce: 'nonce' });
  const client = createAppleIdentityClient({ ...apple.clientOptions, baseUrl: `${baseUrl}/apple` });
  return { client, identityToken, port: Number(new URL(baseUrl).port), stop: () => server.close() };
}

it('accepts a token after Apple has rotated its key', async () => {
  const { client, identityToken, port, stop } = await startApple();
  await client.verifyIdentityToken(identityToken);
  await stop();

  const rotatedApple = await startApple(port);
  // jose fetches the key set at most once in 30 seconds.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);
  const identity = await client.verifyIdentityToken(rotatedApple.identityToken).finally(rotatedApple.stop);
  expect(identity.appleUserId).toBe('maya');
});

it.each(['verifyIdentityToken', 'exchangeAuthorizationCode'])(
  '%s throws `unavailable` instead of refusing the credential when Apple is unreachable',
  async (functionName) => {
    const { client, identityToken, stop } = await startApple();
    await stop();
    await expect(client[functionName](identityToken)).rejects.toMatchObject({ body: { code: 'unavailable' } });
  },
);
