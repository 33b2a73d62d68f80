import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { discardDraft, setDraftText } from './captureDraft.ts';
import { saveDraftAsIdea } from './saveDraftAsIdea.ts';

/** Runs `action` while a draft is being summarized, and returns the ideas afterwards. */
async function listIdeasAfter(action) {
  const { runtime, store } = createTestRuntime();
  setDraftText(runtime, 'Skip the mat.', null);
  await Promise.all([saveDraftAsIdea(runtime), action(runtime)]);
  return [...store.getState().ideas.values()];
}

it('saves text that is typed during the save', async () => {
  const ideas = await listIdeasAfter((runtime) => setDraftText(runtime, 'Load the bar.', null));
  expect(ideas).toMatchObject([{ transcript: 'Load the bar.', summary: 'Load the bar.' }]);
});

it('saves nothing when the draft is discarded during the save', async () => {
  expect(await listIdeasAfter(discardDraft)).toEqual([]);
});
