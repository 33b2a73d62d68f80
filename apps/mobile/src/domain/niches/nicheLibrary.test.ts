import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { parseTopics } from '../topics.ts';
import { NICHE_LIBRARY } from './nicheLibrary.ts';

const VIDEO_HOOK_TYPES = [...videoHookTypeSchema.options].sort();

describe.each(Object.values(NICHE_LIBRARY))(
  '$label',
  ({ defaultVideoHookTypeOrder, contentTypes, topicSuggestions }) => {
    it('orders each video hook type once', () => {
      expect([...defaultVideoHookTypeOrder].sort()).toEqual(VIDEO_HOOK_TYPES);
    });

    it('has at least two content types for each video hook type', () => {
      const counts = VIDEO_HOOK_TYPES.map(
        (type) => contentTypes.filter(({ videoHookType }) => videoHookType === type).length,
      );
      expect(Math.min(...counts)).toBeGreaterThanOrEqual(2);
    });

    it('suggests topics that parse unchanged', () => {
      expect(parseTopics(topicSuggestions.join(', '))).toEqual(topicSuggestions);
    });
  },
);

it.each(['title', 'question'])('uses each %s only once in the whole library', (field) => {
  const texts = Object.values(NICHE_LIBRARY).flatMap(({ contentTypes }) => contentTypes.map((type) => type[field]));
  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});
