import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { generateScriptRoute } from '@creator/contracts/generationApi';
import { afterAll, describe, expect, it } from '@jest/globals';
import * as Sentry from '@sentry/node';
import { sql } from 'kysely';
import { buildModelReply } from '../../../../../dev/fakes/generation/startFakeModelServer.ts';
import { buildBeat, buildScriptRequest } from '../../../test/generationRequests.ts';
import { setUpModelServer } from '../../../test/setUpModelServer.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { createSentryErrorReporter } from '../../adapters/error-reporting/createSentryErrorReporter.ts';

const IDEA_WORD = 'Zanzibar';
const VALID_REPLY = buildModelReply({ beats: [buildBeat(`${IDEA_WORD} `.repeat(75))] });

const sentryEnvelopes = [];
const sentryServer = createServer(async (request, response) => {
  sentryEnvelopes.push(await readText(request));
  response.end();
}).listen(0, '127.0.0.1');
await once(sentryServer, 'listening');

const { createProvider, setResponses, receivedRequests } = await setUpModelServer();
const { url, createUser, database, logLines } = await setUpTestServer({
  overrides: {
    generationProvider: createProvider(),
    errorReporter: createSentryErrorReporter(`http://key@127.0.0.1:${sentryServer.address().port}/1`),
  },
});

afterAll(async () => {
  await Sentry.close();
  sentryServer.close();
});

const buildBody = (overrides) => JSON.stringify(buildScriptRequest({ summary: `Skip ${IDEA_WORD}.`, ...overrides }));

/** Uses a real connection, since Sentry reads request bodies by instrumenting `node:http`. */
async function requestScript(modelResponse, body = buildBody()) {
  const user = await createUser();
  setResponses(modelResponse);
  const headers = { authorization: `Bearer ${user.sessionToken}`, 'content-type': 'application/json' };
  const { status } = await fetch(url + generateScriptRoute.path, { method: 'POST', headers, body });
  await Sentry.flush();
  return { user, status };
}

it.each([
  ['a success', VALID_REPLY, buildBody(), 200],
  ['a provider error that quotes the prompt', { kind: 'error', statusCode: 400 }, buildBody(), 502],
  ['a truncated reply', { kind: 'reply', text: `{"beats":["${IDEA_WORD}`, stopReason: 'truncated' }, buildBody(), 502],
  ['a refusal', { kind: 'reply', text: `Not ${IDEA_WORD}.`, stopReason: 'refusal' }, buildBody(), 502],
  ['a defective reply', buildModelReply({ beats: [buildBeat(IDEA_WORD)] }), buildBody(), 502],
  ['an invalid request', VALID_REPLY, buildBody({ tone: IDEA_WORD }), 400],
  ['malformed JSON', VALID_REPLY, `{"summary": ${IDEA_WORD}`, 400],
])('logs no idea text for %s', async (_description, modelResponse, body, expectedStatus) => {
  await requestScript(modelResponse, body);
  expect(logLines.at(-1)).toContain(`"statusCode":${expectedStatus}`);
  expect(logLines.join()).not.toContain(IDEA_WORD);
});

it('does not tell the provider who the user is', async () => {
  const { user } = await requestScript(VALID_REPLY);
  expect(JSON.stringify(receivedRequests)).not.toContain(user.userId);
});

it('does not store the request', async () => {
  const { user } = await requestScript(buildModelReply({ beats: [buildBeat('word '.repeat(75))] }));
  const generation = await database
    .selectFrom('generations')
    .selectAll()
    .where('userId', '=', user.userId)
    .executeTakeFirstOrThrow();
  expect(JSON.stringify(generation)).not.toContain(IDEA_WORD);
});

describe('a database error whose detail quotes the reply', () => {
  async function failReplyWrite() {
    await sql`alter table generations add constraint refuse_reply check (reply is null) not valid`.execute(database);
    const { user } = await requestScript(VALID_REPLY);
    await sql`alter table generations drop constraint refuse_reply`.execute(database);
    return user;
  }

  it.each([
    ['the log', logLines],
    ['Sentry', sentryEnvelopes],
  ])('reaches %s without idea text or the session token', async (_description, entries) => {
    const { sessionToken } = await failReplyWrite();
    expect(entries.join()).toContain('refuse_reply');
    expect(entries.join()).not.toContain(IDEA_WORD);
    expect(entries.join()).not.toContain(sessionToken);
  });
});
