import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { setIdeaText } from '../ideas/updateIdea.ts';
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

describe('on a phone with a language model', () => {
  const MEMO = 'My bees ignore the clean dish. I will set out four saucers of water and count.';

  /** `sendReply` answers the title request, if there was one, and resolves to the stored idea. */
  async function saveIdea(text) {
    const { runtime, store } = createTestRuntime();
    const { promise, resolve } = Promise.withResolvers();
    runtime.services.languageModel.generateTitle = () => promise;
    setDraftText(runtime, text, null);
    const ideaId = await saveDraftAsIdea(runtime);
    const getIdea = () => store.getState().ideas.get(ideaId);
    const sendReply = async (title) => {
      resolve(title);
      await promise;
      return getIdea();
    };
    return { runtime, idea: getIdea(), sendReply };
  }

  it('replaces the title after saving', async () => {
    const { sendReply } = await saveIdea(MEMO);
    expect(await sendReply('Which water bees prefer')).toMatchObject({ title: 'Which water bees prefer' });
  });

  it('keeps the title when the model refuses', async () => {
    const { idea, sendReply } = await saveIdea(MEMO);
    expect(await sendReply(null)).toBe(idea);
  });

  it.each([
    ['a heading', 'Bee jobs\nfill the dish\ncount the saucers'],
    ['the whole idea', 'Bee jobs'],
  ])('keeps a title that is %s', async (_description, text) => {
    const { sendReply } = await saveIdea(text);
    expect(await sendReply('Jobs for a beekeeper')).toMatchObject({ title: 'Bee jobs' });
  });

  it.each(['title', 'summary'])('ignores a reply that follows an edit of the %s', async (fieldName) => {
    const { runtime, idea, sendReply } = await saveIdea(MEMO);
    const editedIdea = { ...idea, [fieldName]: 'Saucers' };
    setIdeaText(runtime, idea.id, editedIdea);
    expect(await sendReply('Which water bees prefer')).toMatchObject({ title: editedIdea.title });
  });

  it('does not restore a deleted idea', async () => {
    const { runtime, idea, sendReply } = await saveIdea(MEMO);
    runtime.store.deleteRecord('ideas', idea.id);
    expect(await sendReply('Which water bees prefer')).toBeUndefined();
  });
});
