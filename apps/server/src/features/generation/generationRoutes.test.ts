import {
  generatePostDraftsRoute,
  generateScriptRoute,
  generateVideoHooksRoute,
} from '@creator/contracts/generationApi';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { buildModelReply } from '../../../../../dev/fakes/generation/startFakeModelServer.ts';
import {
  buildBeat,
  buildPostDraftsRequest,
  buildScriptRequest,
  buildVideoHooksRequest,
  buildVoiceSummary,
} from '../../../test/generationRequests.ts';
import { setUpModelServer } from '../../../test/setUpModelServer.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';

const BEATS = [buildBeat(Array(25).fill('Load the bar.').join(' '))];
const VALID_REPLY = buildModelReply({ beats: BEATS });
const SHORT_REPLY = buildModelReply({ beats: [buildBeat('Load the bar.')] });

const { createProvider, setResponses, receivedRequests } = await setUpModelServer();
const { callRoute, createUser } = await setUpTestServer({ overrides: { generationProvider: createProvider() } });
let user;

const requestScript = (overrides) => callRoute(generateScriptRoute, { user, body: buildScriptRequest(overrides) });

beforeEach(async () => {
  setResponses(VALID_REPLY);
  user = await createUser();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('returns the script with the new usage', async () => {
  expect((await requestScript()).body).toEqual({
    beats: BEATS,
    generationUsage: { generationCount: 1, generationLimit: 10, resetsAt: null },
  });
});

describe.each([
  ['an HTTP 429', { kind: 'error', statusCode: 429 }],
  ['an HTTP 500', { kind: 'error', statusCode: 500 }],
  ['truncated JSON', { kind: 'reply', text: '{"beats":[', stopReason: 'truncated' }],
  ['a refusal', { kind: 'reply', text: 'No.', stopReason: 'refusal' }],
  ['a script of the wrong length', SHORT_REPLY],
])('after %s', (_description, failure) => {
  it('charges once when the retry succeeds', async () => {
    setResponses(failure, VALID_REPLY);
    expect((await requestScript()).body).toMatchObject({ beats: BEATS, generationUsage: { generationCount: 1 } });
  });

  it('returns 502 when the one retry fails too', async () => {
    setResponses(failure, failure, VALID_REPLY);
    expect(await requestScript()).toMatchObject({ statusCode: 502, body: { code: 'generationFailed' } });
  });

  it('does not charge for the failed request', async () => {
    setResponses(failure, failure, VALID_REPLY);
    await requestScript();
    expect((await requestScript()).body.generationUsage.generationCount).toBe(1);
  });
});

it('tells the model on the retry what was wrong', async () => {
  setResponses(SHORT_REPLY, VALID_REPLY);
  await requestScript();
  expect(JSON.stringify(receivedRequests[1].body)).toContain('4% of the target length');
});

it('gives each attempt its own timeout of 30 seconds', async () => {
  const firstTimeout = new AbortController();
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(firstTimeout.signal);
  setResponses({ kind: 'noResponse' }, VALID_REPLY);
  const response = requestScript();
  await waitUntil(() => receivedRequests.length === 1);
  firstTimeout.abort();
  expect((await response).statusCode).toBe(200);
  expect(createTimeoutSignal.mock.calls).toEqual([[30_000], [30_000]]);
});

describe.each([
  ['video hooks', generateVideoHooksRoute, buildVideoHooksRequest],
  ['a script', generateScriptRoute, buildScriptRequest],
  ['post drafts', generatePostDraftsRoute, buildPostDraftsRequest],
])('a request for %s', (_description, route, buildRequest) => {
  it('requires a session', async () => {
    expect((await callRoute(route, { body: buildRequest() })).statusCode).toBe(401);
  });

  it('cannot carry a transcript', async () => {
    const response = await callRoute(route, {
      user: await createUser({ tier: 'pro' }),
      body: buildRequest({ transcript: 'Um, so.' }),
    });
    expect(response.statusCode).toBe(400);
  });
});

it.each([
  ['a voice sample', { voiceSummary: buildVoiceSummary({ voiceSamples: ['Um, so.'] }) }],
  ['text as a keep rate key', { voiceSummary: buildVoiceSummary({ keepRates: { 'Um, so.': 1 } }) }],
  ['an extra beat field', { rewrite: { kind: 'reshape', beats: [{ ...BEATS[0], note: 'Um, so.' }] } }],
  ['text as the language', { language: 'en. Um, so.' }],
  ['an empty summary', { summary: '' }],
  ['a blank summary', { summary: ' \n' }],
  ['a summary of 801 characters', { summary: 'a'.repeat(801) }],
  ['a length of 45 seconds', { lengthSeconds: 45 }],
])('refuses %s', async (_description, overrides) => {
  expect((await requestScript(overrides)).statusCode).toBe(400);
});

it('refuses post drafts on the free tier', async () => {
  expect((await callRoute(generatePostDraftsRoute, { user, body: buildPostDraftsRequest() })).body.code).toBe(
    'tierRequired',
  );
});
