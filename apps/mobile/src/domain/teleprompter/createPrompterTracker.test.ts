import { createPrompterTracker } from './createPrompterTracker.ts';
import { splitPrompterWords } from './prompterWords.ts';

it.each([
  ['waits at a placeholder', ['I added [your number] pounds today.'], 'I added', '[your'],
  ['continues after a placeholder', ['I added [your number] pounds today.'], 'I added forty pounds', 'today.'],
  ['passes two words that a dash joins', ['Lift first—stretch later.'], 'lift first stretch', 'later.'],
  ['passes a beat without words', ['Lift first.', '', 'Stretch later.'], 'lift first stretch', 'later.'],
  ['follows Chinese in pairs of characters', ['举重之前不要拉伸'], '举重 之前', '不要'],
])('%s', (_description, beatTexts, spokenText, expectedNextText) => {
  const words = splitPrompterWords(beatTexts.map((text) => ({ spokenText: text })));
  expect(words[createPrompterTracker(words).updatePosition(spokenText.split(' '))].text).toBe(expectedNextText);
});
