import { generateScriptRoute, generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildScriptedIdea, buildVideoHook, SAMPLE_BEATS } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { GENERATED_BEAT, GENERATED_TITLE, stubGeneration } from '../../../test/stubGeneration.ts';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import { getLatestDeck } from '../../domain/videoHook.ts';
import { setIdeaText } from '../ideas/updateIdea.ts';
import { saveBeats } from '../scripts/updateScript.ts';
import { generationRequestHandlers } from './generationRequestHandlers.ts';

function setUpHandlers(ideaOverrides) {
  const { idea, script, videoHook } = buildScriptedIdea(ideaOverrides);
  const context = createTestRuntime({ seed: { ideas: [idea], account: buildAccount() } });
  stubGeneration(context.api);
  const reference = { ideaId: idea.id, scriptId: script.id };
  const baseBeats = script.currentVersion.beats;
  const settings = { tone: 'hype', lengthSeconds: 15 };
  const payloads = {
    generateVideoHooks: { ideaId: idea.id },
    generateScript: { ...settings, ideaId: idea.id, scriptId: crypto.randomUUID(), videoHookId: videoHook.id },
    rewriteScript: { ...settings, ...reference, kind: 'revoice', baseBeats },
  };
  const requestId = crypto.randomUUID();
  const abortController = new AbortController();
  return {
    ...context,
    requestId,
    abortController,
    getIdea: () => context.store.getState().ideas.get(idea.id),
    editScript: () => saveBeats(context.runtime, reference, [{ ...baseBeats[0], spokenText: 'My edit.' }]),
    runHandler: (type, overrides) =>
      generationRequestHandlers[type](context.runtime, {
        id: requestId,
        signal: abortController.signal,
        payload: { type, ...payloads[type], ...overrides },
      }),
  };
}

describe.each(['generateVideoHooks', 'generateScript', 'rewriteScript'])('%s', (type) => {
  it('changes nothing when it runs again', async () => {
    const { runHandler, getIdea } = setUpHandlers();
    await runHandler(type);
    const expectedIdea = getIdea();
    await runHandler(type);
    expect(getIdea()).toBe(expectedIdea);
  });

  it('stores the usage of the reply', async () => {
    const { runHandler, store } = setUpHandlers();
    await runHandler(type);
    expect(store.getState().account.generationUsage.generationCount).toBe(4);
  });

  it('does not revive an idea that was deleted during the request', async () => {
    const { runHandler, api, store, getIdea } = setUpHandlers();
    stubGeneration(api, () => store.deleteRecord('ideas', getIdea().id));
    await runHandler(type);
    expect(getIdea()).toBeUndefined();
  });

  it('discards the reply to a cancelled request', async () => {
    const { runHandler, api, abortController, getIdea } = setUpHandlers();
    const expectedIdea = getIdea();
    stubGeneration(api, () => abortController.abort());
    await runHandler(type);
    expect(getIdea()).toBe(expectedIdea);
  });
});

it('orders a deck by the default order of the niche', async () => {
  const { runHandler, getIdea } = setUpHandlers();
  await runHandler('generateVideoHooks');
  const types = getLatestDeck(getIdea().videoHooks).map(({ type }) => type);
  expect(types).toEqual(NICHE_LIBRARY.fitness.defaultVideoHookTypeOrder);
});

it('retains kept video hooks when a new deck arrives', async () => {
  const { runHandler, getIdea } = setUpHandlers();
  await runHandler('generateVideoHooks');
  expect(getIdea().videoHooks.map(({ state }) => state)).toEqual(['kept', ...Array(9).fill('new')]);
});

it('marks the quota as used when the server refuses a request', async () => {
  const { runHandler, api, store } = setUpHandlers();
  api.stubError(generateVideoHooksRoute, 'quotaExceeded');
  await runHandler('generateVideoHooks');
  expect(store.getState().account.generationUsage.generationCount).toBe(10);
});

it('makes a rewrite the current version', async () => {
  const { runHandler, getIdea } = setUpHandlers();
  await runHandler('rewriteScript');
  expect(getIdea().scripts[0]).toMatchObject({
    currentVersion: { origin: 'revoice', tone: 'hype', beats: [GENERATED_BEAT] },
    offeredVersionId: null,
  });
});

it('only offers a rewrite that arrives after a newer edit', async () => {
  const { runHandler, api, editScript, getIdea, requestId } = setUpHandlers();
  stubGeneration(api, editScript);
  await runHandler('rewriteScript');
  expect(getIdea().scripts[0]).toMatchObject({
    currentVersion: { beats: [{ spokenText: 'My edit.' }] },
    offeredVersionId: requestId,
  });
});

it.each([
  ['reshape', { kind: 'reshape', beats: SAMPLE_BEATS }],
  ['rebuild', null],
])('sends the beats only when the rewrite builds on them (%s)', async (kind, expectedRewrite) => {
  const { runHandler, api } = setUpHandlers();
  await runHandler('rewriteScript', { kind });
  expect(api.listRequests(generateScriptRoute)[0].body.rewrite).toEqual(expectedRewrite);
});

it('sends the video hook with the placeholder that was filled in the script', async () => {
  const { runHandler, api } = setUpHandlers({ videoHooks: [buildVideoHook({ text: 'Do [your number] reps.' })] });
  await runHandler('rewriteScript', { baseBeats: [{ ...GENERATED_BEAT, spokenText: 'Do 17 reps.' }] });
  expect(api.listRequests(generateScriptRoute)[0].body.videoHook.text).toBe('Do 17 reps.');
});

describe('the idea’s title', () => {
  const newIdeaFields = { title: 'From the memo', videoHooks: [], scripts: [] };

  it('is replaced by the first deck', async () => {
    const { runHandler, getIdea } = setUpHandlers(newIdeaFields);
    await runHandler('generateVideoHooks');
    expect(getIdea().title).toBe(GENERATED_TITLE);
  });

  it('is kept by a later deck', async () => {
    const { runHandler, getIdea } = setUpHandlers({ ...newIdeaFields, videoHooks: [buildVideoHook()] });
    await runHandler('generateVideoHooks');
    expect(getIdea().title).toBe('From the memo');
  });

  it('is kept when the user edits it during the request', async () => {
    const { runHandler, getIdea, api, runtime } = setUpHandlers(newIdeaFields);
    stubGeneration(api, () => setIdeaText(runtime, getIdea().id, { ...getIdea(), title: 'My own title' }));
    await runHandler('generateVideoHooks');
    expect(getIdea().title).toBe('My own title');
  });
});
