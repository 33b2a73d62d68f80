import { measureSpeakingStyle } from './measureSpeakingStyle.ts';

const measureRepeatedText = (text) => measureSpeakingStyle(Array(10).fill(text));

it('returns null for too little text', () => {
  expect(measureSpeakingStyle(['I lift on Mondays.'])).toBeNull();
});

it('averages the sentence length', () => {
  expect(measureRepeatedText('Stop that. Ask Dr. Lee about 2.5 kilos.').wordsPerSentence).toBe(4);
});

it('leaves an unpunctuated transcript out of the sentence length', () => {
  expect(measureSpeakingStyle(['and then '.repeat(200), 'Load the bar. '.repeat(10)]).wordsPerSentence).toBe(3);
});

it('measures contractions with either apostrophe, and ignores possessives', () => {
  expect(measureRepeatedText("I don’t. It's fine. We’re done. That is Dana's.").contractionRatio).toBe(0.75);
});

it('measures the share of questions', () => {
  expect(measureRepeatedText('Why stretch? Lift. Rest. Repeat.').questionRatio).toBe(0.25);
});

it('measures first-person against second-person words', () => {
  expect(measureRepeatedText('I’m sure my coach told me about you.').firstPersonRatio).toBe(0.75);
});

it('lists repeated discourse markers, most frequent first', () => {
  const texts = ['OK, so lift. Honestly. Okay so rest. Honestly, basically, honestly.', 'Load the bar. '.repeat(10)];
  expect(measureSpeakingStyle(texts).discourseMarkers).toEqual(['honestly', 'okay so']);
});

it('does not take an ordinary verb for a discourse marker', () => {
  expect(measureRepeatedText('Look at the bar. Do you know why? Take a look.').discourseMarkers).toEqual([]);
});
