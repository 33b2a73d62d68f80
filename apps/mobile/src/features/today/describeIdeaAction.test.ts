import { buildFilmedIdea, buildTake } from '../../../../../dev/fakes/records/buildTake.ts';
import { describeIdeaAction } from './describeIdeaAction.ts';

const { idea, script, take } = buildFilmedIdea();
const CONTEXT = { tier: 'pro', now: new Date('2027-01-21T09:41:00.000Z'), wordsPerMinute: 150 };

it.each([
  [150, '5 beats · 0:20'],
  [100, '5 beats · 0:30'],
])('times a script at %i words per minute', (wordsPerMinute, expectedDetail) => {
  const action = { idea, step: { kind: 'film', scriptId: script.id } };
  expect(describeIdeaAction(action, { ...CONTEXT, wordsPerMinute }).detail).toBe(expectedDetail);
});

it('does not count a reshoot as a take', () => {
  const reshoot = buildTake(script, { reshootTarget: { originalTakeId: take.id, beatIndex: 1 } });
  const action = { idea: { ...idea, takes: [take, reshoot] }, step: { kind: 'createCut' } };
  expect(describeIdeaAction(action, CONTEXT).detail).toBe('1 take');
});
