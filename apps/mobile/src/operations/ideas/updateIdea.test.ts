import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { setIdeaText } from './updateIdea.ts';

it('keeps the stored title, as unedited, when only other text was edited', () => {
  const { runtime, store } = createTestRuntime();
  const idea = buildIdea({ title: 'A generated title', isTitleEdited: false });
  store.saveRecord('ideas', idea);
  setIdeaText(runtime, idea.id, { ...idea, title: null, transcript: 'Load the bar.' });
  expect(store.getState().ideas.get(idea.id)).toMatchObject({ title: 'A generated title', isTitleEdited: false });
});
