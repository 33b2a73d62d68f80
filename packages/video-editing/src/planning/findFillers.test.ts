import { describe, expect, it } from '@jest/globals';
import { measureRemovedMs, planTake } from '../../test/planTake.ts';

describe('transcribed fillers', () => {
  it.each([
    ['en-US', 'Um, <300> I like it <300> uh <300> so much', 'I like it so much'],
    ['en_GB', 'one um two', 'one two'],
    ['en-US', 'the ER doctor', 'the ER doctor'],
    ['de-DE', 'um acht <300> ähm <300> Uhr', 'um acht Uhr'],
    ['pt-BR', 'tenho um gato', 'tenho um gato'],
    ['is-IS', 'tala um veðrið', 'tala um veðrið'],
  ])('in %s, reduces "%s" to "%s"', async (locale, notation, expected) => {
    expect((await planTake(notation, { locale })).keptSounds).toBe(expected);
  });

  it('leaves both neighboring words intact', async () => {
    const { take, removedRanges } = await planTake('one um two');
    expect([take.words[0], take.words[2]].map((word) => measureRemovedMs(word, removedRanges))).toEqual([0, 0]);
  });

  it('keeps an omitted word that touches the filler', async () => {
    expect((await planTake('one <500> um (two) <500> three')).keptSounds).toBe('one (two) three');
  });

  it('separates the filler from the pauses around it', async () => {
    const { removedRanges } = await planTake('one <900> um <900> two');
    expect(removedRanges.slice(1, -1).map(({ reason }) => reason)).toEqual(['pause', 'filler', 'pause']);
  });

  it('still returns the filler as a word', async () => {
    expect((await planTake('one um two')).words.map(({ text }) => text)).toEqual(['one', 'um', 'two']);
  });
});

describe('fillers that the recognizer omits', () => {
  it('removes a sustained vowel between two words', async () => {
    expect((await planTake('one <300> (um) <300> two')).keptSounds).toBe('one two');
  });

  it('keeps it without a transcript', async () => {
    expect((await planTake('(one) <300> (um) <300> (two)')).keptSounds).toContain('(um)');
  });

  it('keeps it where the script has a word that the transcript lacks', async () => {
    const { keptSounds } = await planTake('the answer is <300> (uh) <300> every time', {
      beats: ['The answer is no, every time.'],
    });
    expect(keptSounds).toContain('(uh)');
  });

  it('keeps it where the recognizer has stopped', async () => {
    const { keptSounds } = await planTake(`one ${'(word) '.repeat(12)} <500> (uh)`);
    expect(keptSounds).toContain('(uh)');
  });
});
