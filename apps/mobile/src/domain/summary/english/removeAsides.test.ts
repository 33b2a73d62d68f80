import { buildTaggedWords } from '../../../../test/buildTaggedWords.ts';
import { joinSpokenWords } from '../../ideaText.ts';
import { removeAsides } from './removeAsides.ts';

const LONG_SENTENCE = `${'Salt the water and '.repeat(8)}stir.`;

const getRemainingText = (...sentences) => joinSpokenWords(removeAsides(sentences.map(buildTaggedWords)).flat());

it('removes a whole clause that is mostly an aside', () => {
  expect(getRemainingText(LONG_SENTENCE, 'Drain it, ^my ^bus ^is here.')).toBe(`${LONG_SENTENCE} Drain it,`);
});

it('keeps a whole clause that is mostly on topic', () => {
  expect(getRemainingText(LONG_SENTENCE, 'Drain it ^right away.')).toBe(`${LONG_SENTENCE} Drain it right away.`);
});

it('keeps the sentence that the idea’s first pronoun refers to', () => {
  expect(getRemainingText('^My ^aunt ^called.', 'She ruins pasta.', LONG_SENTENCE)).toMatch(/^My aunt called/);
});

it('keeps the clause that the idea’s first pronoun refers to', () => {
  expect(getRemainingText('^My ^aunt ^called, she ruins pasta.', LONG_SENTENCE)).toMatch(/^My aunt called/);
});

it('removes an aside from a concise idea only when it has a cue', () => {
  expect(getRemainingText('^Night ^shift.', 'Curtains help.', '^Oh, ^my ^bus.')).toBe('Night shift. Curtains help.');
});

it('removes a clause that is part filler and part aside', () => {
  const remark = buildTaggedWords('Thinking out loud.').map((word) => ({
    ...word,
    asideProbability: 0.35,
    fillerProbability: 0.35,
  }));
  expect(removeAsides([remark, buildTaggedWords(LONG_SENTENCE)])[0]).toEqual([]);
});
