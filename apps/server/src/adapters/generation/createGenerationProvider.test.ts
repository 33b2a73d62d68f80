import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { describe, expect, it } from '@jest/globals';
import { buildModelReply } from '../../../../../dev/fakes/generation/startFakeModelServer.ts';
import {
  buildBeat,
  buildPostDraftsRequest,
  buildScriptRequest,
  buildVideoHooksRequest,
} from '../../../test/generationRequests.ts';
import { setUpModelServer } from '../../../test/setUpModelServer.ts';

const VIDEO_HOOKS_OUTPUT = { videoHooks: [{ text: 'Skip the mat.', type: 'howTo' }], title: 'Warm-ups' };
const FIRST_ATTEMPT = { signal: new AbortController().signal, previousDefect: null };
const { createProvider, setResponses, receivedRequests } = await setUpModelServer();

function generateVideoHooks(protocol, response = buildModelReply(VIDEO_HOOKS_OUTPUT), attempt = {}) {
  setResponses(response);
  return createProvider(protocol).generateVideoHooks(buildVideoHooksRequest(), { ...FIRST_ATTEMPT, ...attempt });
}

describe.each(['anthropic', 'openai-compatible'])('the %s protocol', (protocol) => {
  async function generatePostDraft(fields) {
    setResponses(
      buildModelReply({
        postDrafts: [{ platform: 'tiktok', title: null, caption: 'Skip it.', hashtags: [], ...fields }],
      }),
    );
    const { reply } = await createProvider(protocol).generatePostDrafts(buildPostDraftsRequest(), FIRST_ATTEMPT);
    return reply.postDrafts[0];
  }

  it('returns video hooks', async () => {
    expect(await generateVideoHooks(protocol)).toEqual({ status: 'succeeded', reply: VIDEO_HOOKS_OUTPUT });
  });

  it('returns beats with trimmed text', async () => {
    setResponses(buildModelReply({ beats: [buildBeat(' Skip the mat.\n')] }));
    const { reply } = await createProvider(protocol).generateScript(buildScriptRequest(), FIRST_ATTEMPT);
    expect(reply).toEqual({ beats: [buildBeat('Skip the mat.')] });
  });

  it.each(['HOWTO', 'How-To', 'how_to'])('reads the type "%s" as howTo', async (type) => {
    const { reply } = await generateVideoHooks(
      protocol,
      buildModelReply({ ...VIDEO_HOOKS_OUTPUT, videoHooks: [{ text: 'Skip the mat.', type }] }),
    );
    expect(reply).toEqual(VIDEO_HOOKS_OUTPUT);
  });

  it.each([
    ['is blank', ' '],
    ['is too long', 'a'.repeat(101)],
    ['has a placeholder', '[your number] warm-ups'],
  ])('returns video hooks without a title that %s', async (_description, title) => {
    const { reply } = await generateVideoHooks(protocol, buildModelReply({ ...VIDEO_HOOKS_OUTPUT, title }));
    expect(reply).toEqual({ ...VIDEO_HOOKS_OUTPUT, title: null });
  });

  it('reads a platform in any letter case', async () => {
    expect((await generatePostDraft({ platform: 'TikTok' })).platform).toBe('tiktok');
  });

  it('normalizes hashtags', async () => {
    const { hashtags } = await generatePostDraft({ hashtags: ['#Gym', 'gym', 'leg day', '#warm-up #squat', '🔥'] });
    expect(hashtags).toEqual(['Gym', 'legday', 'warmup', 'squat']);
  });

  it('fails on an unknown type', async () => {
    const response = buildModelReply({
      ...VIDEO_HOOKS_OUTPUT,
      videoHooks: [{ text: 'Skip the mat.', type: 'riddle' }],
    });
    expect((await generateVideoHooks(protocol, response)).status).toBe('failed');
  });

  it('fails on truncated JSON', async () => {
    const response = { kind: 'reply', text: '{"videoHooks":[{"text":"Dana', stopReason: 'truncated' };
    expect(await generateVideoHooks(protocol, response)).toEqual({
      status: 'failed',
      reason: 'The reply is not valid output; finishReason is "length"',
    });
  });

  it('fails on a refusal without quoting it', async () => {
    const response = { kind: 'reply', text: 'I cannot write about Dana.', stopReason: 'refusal' };
    expect(await generateVideoHooks(protocol, response)).toEqual({
      status: 'failed',
      reason: expect.not.stringContaining('Dana'),
    });
  });

  it.each([401, 429, 500, 529])('reports only the status of an HTTP %d', async (statusCode) => {
    expect(await generateVideoHooks(protocol, { kind: 'error', statusCode })).toEqual({
      status: 'failed',
      reason: `The provider request failed with status ${statusCode}`,
    });
  });

  it('leaves retrying to its caller', async () => {
    await generateVideoHooks(protocol, { kind: 'error', statusCode: 500 });
    expect(receivedRequests).toHaveLength(1);
  });

  it('fails when the signal times out', async () => {
    const result = await generateVideoHooks(protocol, { kind: 'noResponse' }, { signal: AbortSignal.timeout(500) });
    expect(result).toEqual({ status: 'failed', reason: 'The provider did not answer before the timeout' });
  });

  it('tells the model the defect of the previous reply', async () => {
    await generateVideoHooks(protocol, undefined, { previousDefect: 'It was too long.' });
    expect(JSON.stringify(receivedRequests[0].body.messages.at(-1))).toContain('It was too long.');
  });
});

it('sends Anthropic the key, the model and a token limit', async () => {
  await generateVideoHooks('anthropic');
  expect(receivedRequests[0]).toMatchObject({
    headers: { 'x-api-key': 'test-key' },
    body: { model: 'claude-sonnet-5-5', max_tokens: 4096 },
  });
});

it('sends an OpenAI-compatible endpoint the key and the model', async () => {
  await generateVideoHooks('openai-compatible');
  expect(receivedRequests[0]).toMatchObject({
    headers: { authorization: 'Bearer test-key' },
    body: { model: 'gpt-5.4-mini' },
  });
});

it('turns storage off at an OpenAI-compatible endpoint', async () => {
  await generateVideoHooks('openai-compatible');
  expect(receivedRequests[0].body.store).toBe(false);
});

it('limits tokens with the parameter that OpenAI’s reasoning models accept', async () => {
  await generateVideoHooks('openai-compatible');
  const { body } = receivedRequests[0];
  expect([body.max_completion_tokens, body.max_tokens]).toEqual([4096, undefined]);
});

it.each([
  ['anthropic', (body) => body.output_config.format.schema],
  ['openai-compatible', (body) => body.response_format.json_schema.schema],
])('constrains the %s reply to the exact types', async (protocol, getSchema) => {
  await generateVideoHooks(protocol);
  expect(getSchema(receivedRequests[0].body).properties.videoHooks.items).toMatchObject({
    properties: { type: { enum: videoHookTypeSchema.options } },
    required: ['text', 'type'],
    additionalProperties: false,
  });
});
