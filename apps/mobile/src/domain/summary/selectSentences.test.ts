import { selectSentences } from './selectSentences.ts';

const EARLY_SENTENCES = [...'abcdefghijklmnopqrstuvwxyz'].map(
  (letter) => `The aisle marked ${letter} was crowded again today.`,
);

it('keeps a late name and number when the sentences do not fit', () => {
  const fact = 'After that, Dana put twenty pounds on her back squat.';
  expect(selectSentences([...EARLY_SENTENCES, fact], 'Ramp-up sets')).toContain(fact);
});

it('keeps the late sentence that the title is from', () => {
  const point = 'What helps is shopping before the sun is up on a weekday.';
  expect(selectSentences([...EARLY_SENTENCES, point], 'Shopping before the sun is up')).toContain(point);
});

it('keeps the late sentence that says what the video will be', () => {
  const plan = 'I want to film the empty store before the sun is up.';
  expect(selectSentences([...EARLY_SENTENCES, plan], 'Ramp-up sets')).toContain(plan);
});

it('keeps the spoken order', () => {
  const sentences = ['It rained.', 'We stayed in.', 'Dana ran 5 miles.'];
  expect(selectSentences(sentences, 'Dana ran 5 miles')).toEqual(sentences);
});
