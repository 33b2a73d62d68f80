import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { alignScript } from './alignScript.ts';

const alignText = (transcript, spokenText) =>
  alignScript(
    transcript.split(' ').map((text) => ({ text })),
    [{ spokenText }],
  );

/** Returns the script index of each spoken word, or null. */
async function listScriptIndexes(transcript, spokenText) {
  const { matches } = await alignText(transcript, spokenText);
  const scriptIndexes = transcript.split(' ').map(() => null);
  for (const match of matches) scriptIndexes.fill(match.startScriptIndex, match.startWordIndex, match.endWordIndex);
  return scriptIndexes;
}

it.each([
  ['a faithful reading', 'salt the water well', [0, 1, 2, 3]],
  ['a skipped word', 'salt water well', [0, 2, 3]],
  ['a misheard word', 'salt the waiter well', [0, 1, null, 3]],
  ['an added word', 'salt the boiling water well', [0, 1, null, 2, 3]],
  ['a restart', 'salt the water salt the water well', [0, 1, 2, 0, 1, 2, 3]],
  ['a start in the middle', 'drop the pasta', [4, 5, 6]],
  ['an ad-lib that shares a word', 'today is the day', [null, null, null, null]],
])('aligns %s', async (_, transcript, expected) => {
  expect(await listScriptIndexes(transcript, 'Salt the water well. Drop the pasta in.')).toEqual(expected);
});

it('aligns each reading of a repeated sentence to its own occurrence', async () => {
  expect(await listScriptIndexes('taste it taste it', 'Taste it. Taste it.')).toEqual([0, 1, 2, 3]);
});

it('aligns a common first word when the speaker restarts a long script', async () => {
  const spokenText = Array.from({ length: 50 }, (_, index) => `The step${index} comes${index}.`).join(' ');
  const scriptIndexes = await listScriptIndexes(`${spokenText} the step0 comes0`, spokenText);
  expect(scriptIndexes.slice(-3)).toEqual([0, 1, 2]);
});

it('aligns a script without spaces character by character', async () => {
  expect(await listScriptIndexes('今天 我们 做饭', '今天我们做饭。')).toEqual([0, 2, 4]);
});

it('leaves placeholders, emoji and dashes out of the script words', async () => {
  const { scriptWords } = await alignText('', '  I saved $[your number] 🎉\r\nlast year—really. ');
  expect(scriptWords.map(({ key }) => key)).toEqual(['i', 'saved', 'last', 'year', 'really']);
});

it('aligns any script that is read faithfully word for word', () => {
  const wordsArbitrary = fc.array(fc.constantFrom('salt', 'the', 'water', 'well.', 'Stir', 'it!'), {
    minLength: 1,
    maxLength: 40,
  });
  return fc.assert(
    fc.asyncProperty(wordsArbitrary, async (words) => {
      expect(await listScriptIndexes(words.join(' '), words.join(' '))).toEqual([...words.keys()]);
    }),
    { seed: 20_270_108 },
  );
});
