import { describe, expect, it } from '@jest/globals';
import { planTake } from '../../test/planTake.ts';

describe('spelling', () => {
  it.each([
    ['letter case and punctuation', 'wait is that paris', 'Wait, is that Paris?'],
    ['a hyphenated word', 'do three ramp up sets', 'Do three ramp-up sets.'],
    ['words that the recognizer joined', 'always warmup first', 'Always warm up first.'],
    ['a name that the recognizer split', 'we tried zenna fit today', 'We tried ZenaFit today.'],
    ['a name that sounds the same', 'ask sara about it', 'Ask Sarah about it.'],
    ['a number in digits', 'it takes twenty five minutes', 'It takes 25 minutes.'],
    ['a number in words', 'it takes 4 minutes', 'It takes four minutes.'],
    ['a typographic apostrophe', "it isn't ready", 'It isn’t ready.'],
  ])('takes %s from the script', async (_, notation, spokenText) => {
    expect((await planTake(notation, { beats: [spokenText] })).captionText).toBe(spokenText);
  });

  it.each([
    ['90', '50'],
    ['15', '1.5'],
    ['5 0', '50'],
    ['50', '50%'],
    ['3', '-3'],
    ['fifteen', 'fifty'],
    ["can't", 'can'],
    ['were', "we're"],
    ['left', 'lift'],
    ['Tom', 'Tim'],
    ['Sunday', 'Monday'],
    ['twelve', '[your number]'],
    ['your number', '[your number]'],
  ])('keeps the spoken "%s" where the script has "%s"', async (spokenText, scriptText) => {
    const { captionText } = await planTake(`she said ${spokenText} last week`, {
      beats: [`She said ${scriptText} last week.`],
    });
    expect(captionText).toBe(`She said ${spokenText} last week.`);
  });

  it('adds no script word that was not spoken', async () => {
    expect((await planTake('this is good', { beats: ['This is not good.'] })).captionText).toBe('This is good.');
  });

  it('gives a joined word the time of all its parts', async () => {
    const { words } = await planTake('ramp up sets', { beats: ['Ramp-up sets.'] });
    expect(words[0]).toEqual({ text: 'Ramp-up', startMs: 600, endMs: 1200, beatIndex: 0 });
  });

  it('does not join words across a pause', async () => {
    expect((await planTake('do ramp <900> up sets', { beats: ['Do ramp-up sets.'] })).captionText).toBe(
      'Do ramp up sets.',
    );
  });
});

describe('beat indexes', () => {
  const beats = ['Salt the water.', 'Drop the pasta in.'];

  it.each([
    ['follows the script', 'salt the water drop the pasta in', [0, 0, 0, 1, 1, 1, 1]],
    [
      'gives an ad-lib between beats none',
      'salt the water <400> trust me <400> drop the pasta in',
      [0, 0, 0, null, null, 1, 1, 1, 1],
    ],
    ['includes an ad-lib inside a beat', 'drop the <400> very best <400> pasta in', [1, 1, 1, 1, 1, 1]],
    ['includes a misheard first word', 'salt the water <400> prop the pasta in', [0, 0, 0, 1, 1, 1, 1]],
    ['gives an unrelated take none', 'today the gym is closed', [null, null, null, null, null]],
  ])('%s', async (_, notation, expected) => {
    expect((await planTake(notation, { beats })).words.map(({ beatIndex }) => beatIndex)).toEqual(expected);
  });
});
