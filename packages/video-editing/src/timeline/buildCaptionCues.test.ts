import { expect, it } from '@jest/globals';
import { buildCaptionCues } from './buildCaptionCues.ts';

const buildWords = (texts) => texts.map((text, index) => ({ text, startFrame: index * 10, endFrame: index * 10 + 8 }));

function listPages(text, maxPageWordCount) {
  const cues = buildCaptionCues(buildWords(text.split(' ')), 1000, maxPageWordCount);
  return [...new Set(cues.map((cue) => cue.leadingText + cue.spokenText + cue.trailingText))];
}

it('breaks a page into at most two lines', () => {
  expect(listPages('Stop stretching before you lift anything heavy')).toEqual([
    'Stop stretching\nbefore you lift',
    'anything heavy',
  ]);
});

it('starts a page after each sentence', () => {
  expect(listPages('Ready? Go. Now')).toEqual(['Ready?', 'Go', 'Now']);
});

it('ends a page at a comma on its second line', () => {
  expect(listPages('Empty bar for ten, half for five')).toEqual(['Empty bar for\nten', 'half for five']);
});

it('shows one word a page on request', () => {
  expect(listPages('Stop stretching', 1)).toEqual(['Stop', 'stretching']);
});

it('puts no spaces between Chinese words', () => {
  expect(listPages('举重 之前 不要 拉伸 肌肉')).toEqual(['举重之前不要拉伸\n肌肉']);
});

it('omits a word whose caption is empty', () => {
  expect(listPages('Stop  now')).toEqual(['Stop now']);
});

it('highlights each word until the next one starts', () => {
  expect(buildCaptionCues(buildWords(['Stop', 'now']), 20)).toEqual([
    { leadingText: '', spokenText: 'Stop', trailingText: ' now', startFrame: 0, endFrame: 10 },
    { leadingText: 'Stop ', spokenText: 'now', trailingText: '', startFrame: 10, endFrame: 20 },
  ]);
});

it('clears the caption during a long silence', () => {
  const words = [
    { text: 'Wait', startFrame: 0, endFrame: 10 },
    { text: 'now', startFrame: 200, endFrame: 210 },
  ];
  expect(buildCaptionCues(words, 300)[0]).toMatchObject({ trailingText: '', endFrame: 28 });
});
