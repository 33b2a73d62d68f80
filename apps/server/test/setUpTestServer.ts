import { randomUUID } from 'node:crypto';
import { buildRouteUrl } from '@creator/contracts/apiRoute';
import { createSessionRoute, createSignInChallengeRoute } from '@creator/contracts/authApi';
import { submitTransactionRoute } from '@creator/contracts/billingApi';
import { afterAll, beforeEach } from '@jest/globals';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.ts';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/server/postgres.ts';
import { startServerWithFakes } from '../../../dev/server/startServerWithFakes.ts';
import { createLogger } from '../src/createLogger.ts';

/**
 * Starts the server on its own database, for one test file: `const testServer = await setUpTestServer()`.
 * Tests stay independent by creating their own users.
 */
export async function setUpTestServer({
  shouldStartWorkers = false,
  overrides = {},
  createTestDatabase = () => createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL),
} = {}) {
  const databaseUrl = await createTestDatabase();
  const clock = createFakeClock();
  const logLines = [];
  const reportedErrors = [];
  const { url, mediaDirectory, server, dependencies, outsideServices, stop } = await startServerWithFakes({
    databaseUrl,
    shouldStartWorkers,
    overrides: {
      clock,
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      errorReporter: { reportError: (error) => reportedErrors.push(error) },
      ...overrides,
    },
  });

  beforeEach(() => {
    clock.setCurrentTime(new Date());
    outsideServices.platforms.setFaults([]);
    logLines.length = 0;
    reportedErrors.length = 0;
  });

  afterAll(async () => {
    await stop();
    await dropTemporaryDatabase(databaseUrl);
  });

  /** Resolves to `{ statusCode, body }`. Without `user`, the request has no session. */
  async function callRoute(route, { user, params, query, body } = {}) {
    const response = await server.inject({
      method: route.method,
      url: buildRouteUrl(route, { params, query }),
      headers: user ? { authorization: `Bearer ${user.sessionToken}` } : {},
      payload: body,
    });
    return { statusCode: response.statusCode, body: response.json() };
  }

  async function issueCredential({ appleUserId = randomUUID(), claims } = {}) {
    const { body: challenge } = await callRoute(createSignInChallengeRoute);
    return outsideServices.appleIdentity.issueCredential({ appleUserId, nonce: challenge.nonce, claims });
  }

  /** Signs a user in and buys `tier`, through the API. Resolves to `{ userId, sessionToken, appleUserId }`. */
  async function createUser({ tier = 'free', appleUserId = randomUUID() } = {}) {
    const { body: session } = await callRoute(createSessionRoute, { body: await issueCredential({ appleUserId }) });
    const user = { ...session, appleUserId };
    if (tier !== 'free') {
      const signedTransaction = await outsideServices.appStore.signTransaction({
        productId: `creator_pipeline.${tier}.monthly`,
        appAccountToken: user.userId,
      });
      await callRoute(submitTransactionRoute, { user, body: { signedTransaction } });
    }
    return user;
  }

  const { database } = dependencies;
  return {
    url,
    server,
    dependencies,
    database,
    databaseUrl,
    mediaDirectory,
    outsideServices,
    clock,
    logLines,
    reportedErrors,
    callRoute,
    issueCredential,
    createUser,
  };
}
