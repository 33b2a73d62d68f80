import { buildCut, buildExportedIdea } from '../../../../dev/fakes/records/buildCut.ts';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { buildScriptedIdea, buildVideoHook } from '../../../../dev/fakes/records/buildScript.ts';
import { buildFilmedIdea, buildTake } from '../../../../dev/fakes/records/buildTake.ts';
import { getIdeaNextStep } from './getIdeaNextStep.ts';
import { getIdeaStatus } from './ideaStatus.ts';

const buildHookedIdea = (...states) => buildIdea({ videoHooks: states.map((state) => buildVideoHook({ state })) });
const { idea: filmedIdea, script, take } = buildFilmedIdea();
const { idea: exportedIdea } = buildExportedIdea();

describe.each([
  ['nothing else', buildIdea(), [], 'captured', 'buildVideoHooks'],
  ['an unswiped deck', buildHookedIdea('new'), [], 'hooked', 'reviewVideoHooks'],
  ['only skipped video hooks', buildHookedIdea('skipped'), [], 'hooked', 'buildVideoHooks'],
  ['one kept video hook', buildHookedIdea('kept', 'new'), [], 'hooked', 'writeScript'],
  ['two kept video hooks', buildHookedIdea('kept', 'kept'), [], 'hooked', 'chooseVideoHook'],
  ['a script', buildScriptedIdea().idea, [], 'scripted', 'film'],
  ['a take', filmedIdea, [], 'filmed', 'createCut'],
  ['a cut', { ...filmedIdea, cuts: [buildCut(take)] }, [], 'cut', 'exportCut'],
  ['a draft post', exportedIdea, ['draft'], 'cut', 'publish'],
  ['a scheduled post', exportedIdea, ['scheduled'], 'scheduled', 'viewOutbox'],
  ['a published and a failed post', exportedIdea, ['published', 'failed'], 'posted', 'viewOutbox'],
  ['a published post', exportedIdea, ['published'], 'posted', undefined],
])('an idea with %s', (_description, idea, postStates, expectedStatus, expectedStepKind) => {
  const posts = postStates.map((state) => ({ state }));

  it(`has the status ${expectedStatus}`, () => {
    expect(getIdeaStatus(idea, posts)).toBe(expectedStatus);
  });

  it(`has the next step ${expectedStepKind}`, () => {
    expect(getIdeaNextStep(idea, posts)?.kind).toBe(expectedStepKind);
  });
});

it('cuts the selected take, not the newest', () => {
  const idea = { ...filmedIdea, takes: [take, buildTake(script)] };
  expect(getIdeaNextStep(idea, [])).toEqual({ kind: 'createCut', takeId: take.id });
});
