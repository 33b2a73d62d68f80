import { splitIntoBeats } from './splitIntoBeats.ts';

const listSpokenTexts = (text) => splitIntoBeats(text).map((beat) => beat.spokenText);
const FORTY_LINES = Array.from({ length: 40 }, (_, index) => `Line ${index}.`);

it('makes one beat of each line, whatever the line ending', () => {
  expect(listSpokenTexts(' Lift.\r\n\r\nRest.\n---\nRepeat. \r')).toEqual(['Lift.', 'Rest.', 'Repeat.']);
});

it('removes list markers, but not a leading number', () => {
  expect(listSpokenTexts('1. Lift.\n• Rest.\n3 sets is enough.')).toEqual(['Lift.', 'Rest.', '3 sets is enough.']);
});

it('joins a sentence that was wrapped across lines', () => {
  const firstLine = 'Everyone at my gym stretches for ten minutes and then wonders';
  expect(listSpokenTexts(`${firstLine}\nwhy.`)).toEqual([`${firstLine} why.`]);
});

it('splits a long paragraph between sentences', () => {
  const sentence = 'This sentence has exactly ten words in it, no more. ';
  expect(listSpokenTexts(sentence.repeat(4))).toEqual([sentence.repeat(3).trim(), sentence.trim()]);
});

it('makes at most 30 beats', () => {
  expect(splitIntoBeats(FORTY_LINES.join('\n'))).toHaveLength(30);
});

it('loses no text when it joins lines', () => {
  expect(listSpokenTexts(FORTY_LINES.join('\n')).join(' ')).toBe(FORTY_LINES.join(' '));
});

it('makes no beat of blank text', () => {
  expect(splitIntoBeats(' \n\t')).toEqual([]);
});
