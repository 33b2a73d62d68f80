import { describe, expect, it } from '@jest/globals';
import { measureRemovedMs, planTake } from '../../test/planTake.ts';

/** In `notation`, a word in capitals must be removed and every other word kept. */
async function expectRemovedCapitals(notation, beats) {
  const { take, removedRanges } = await planTake(notation.toLowerCase(), { beats });
  const markedWords = take.events.map((word) =>
    measureRemovedMs(word, removedRanges) > 150 ? word.text.toUpperCase() : word.text,
  );
  expect(markedWords.join(' ')).toBe(notation.replace(/ <\d+>/g, ''));
}

describe('with a script', () => {
  const beats = ['Salt the water very well.', 'Drop the pasta in now. Stir it once.', 'Follow for more recipes.'];

  it.each([
    ['removes an unfinished attempt', 'SALT THE WATER <800> salt the water very well'],
    ['removes a two-word attempt', 'SALT THE <800> salt the water very well'],
    ['removes a restart without a pause', 'SALT THE WATER salt the water very well'],
    ['keeps the last of two complete attempts', 'SALT THE WATER VERY WELL <900> salt the water very well'],
    ['removes an abandoned last attempt', 'salt the water very well <900> SALT THE WATER <900> drop the pasta in now'],
    ['removes an attempt abandoned at the end of the take', 'salt the water very well <900> SALT THE WATER VE'],
    [
      'removes an attempt abandoned before its last word',
      'salt the water very well <900> SALT THE WATER VERY <900> drop the pasta in now',
    ],
    [
      'removes an abandoned attempt between two complete ones',
      'SALT THE WATER VERY WELL <900> SALT THE <900> salt the water very well',
    ],
    [
      'removes a mistake with its correction',
      'SALT THE PASTA <300> NO WAIT <300> SORRY <800> salt the water very well',
    ],
    ['removes a correction that runs into the next attempt', 'SALT THE WATER BADLY SORRY salt the water very well'],
    ['removes a cut-off word that the recognizer omitted', 'SALT THE WATER (VE) <800> salt the water very well'],
    ['removes a filler inside an attempt', 'SALT THE UM WATER <800> salt the water very well'],
    ['removes the lead-in of a discarded attempt', 'OKAY SALT THE WATER <800> so salt the water very well'],
    ['removes only the restarted sentence of a beat', 'drop the pasta in now <400> STIR IT <800> stir it once'],
    ['removes only the restarted part of a sentence', 'salt <300> THE WATER VERY <800> the water very well'],
    [
      'removes a restart from the first beat',
      'SALT THE WATER VERY WELL <400> DROP THE PASTA <900> salt the water very well <400> drop the pasta in now',
    ],
    [
      'removes an abandoned restart from the first beat',
      'salt the water very well <400> drop the pasta in now <900> SALT THE WATER VERY WELL <400> DROP THE <900> stir it once',
    ],
    [
      'removes an attempt before a reading in two parts',
      'SALT THE WATER <800> salt <300> THE WATER VERY <800> the water very well',
    ],
    [
      'keeps an ad-lib after an abandoned attempt',
      'salt the water very well <900> SALT THE WATER VERY <300> SORRY <900> my grandmother taught me this',
    ],
    ['keeps an ad-lib that repeats the end of a sentence', 'salt the water very well <400> very well indeed'],
    [
      'keeps a complete attempt whose last word the recognizer omitted',
      'salt the water very (well) <900> salt the water very',
    ],
    [
      'does not take an omitted word for the end of an attempt',
      'salt the water very well <900> salt the (sauce) much later please',
    ],
    ['accepts a misheard word in the last attempt', 'SALT THE WATER VERY <800> salt the waiter very well'],
    ['accepts a misheard first word in the last attempt', 'SALT THE WATER VERY <800> sold the water very well'],
    [
      'keeps an ad-lib between two attempts',
      'SALT THE WATER VERY WELL <500> my grandmother taught me this <500> salt the water very well',
    ],
    [
      'keeps an ad-lib that quotes the script',
      'salt the water very well <400> yes you heard me the water very well <400> drop the pasta in now',
    ],
    ['keeps an ad-lib that starts like the script', 'salt the sauce later please <500> salt the water very well'],
    ['keeps a variation of a sentence', 'salt the water very well <500> salt the sauce very well'],
    [
      'keeps a sentence repeated from an earlier beat',
      'salt the water very well <400> drop the pasta in now stir it once <400> salt the water very well <400> follow for more recipes',
    ],
    [
      'keeps beats that are spoken out of order',
      'follow for more recipes <400> salt the water very well <400> drop the pasta in now',
    ],
    ['keeps an unfinished sentence that is never repeated', 'salt the water <800> drop the pasta in now'],
  ])('%s', (_, notation) => expectRemovedCapitals(notation, beats));

  it('keeps a repetition that the script contains', () =>
    expectRemovedCapitals('do not rinse the pasta <500> do not rinse the pasta', [
      'Do not rinse the pasta. Do not rinse the pasta.',
    ]));

  it('tells a restart from a parallel sentence of the script', () =>
    expectRemovedCapitals('you have to taste <400> YOU HAVE TO <800> you have to wait', [
      'You have to taste. You have to wait.',
    ]));

  it('removes an attempt that contains a filled placeholder', () =>
    expectRemovedCapitals('IT TOOK TWELVE DAYS TO <800> it took twelve days to learn', [
      'It took [your number] days to learn.',
    ]));

  it('returns an attempt and its correction as one range', async () => {
    const { removedRanges } = await planTake('salt the pasta <900> um <900> sorry <900> salt the water very well', {
      beats,
    });
    expect(removedRanges.map(({ reason }) => reason)).toEqual(['pause', 'retake', 'pause', 'pause']);
  });
});

describe.each([
  ['without a script', []],
  ['with an unrelated script', ['Stop stretching before you lift.']],
])('%s', (_, beats) => {
  it.each([
    ['removes a false start', 'THE BEST KNIFE FOR <900> the best knife for onions is sharp'],
    ['removes two false starts', 'THE BEST KNIFE <900> THE BEST KNIFE FOR <900> the best knife for onions'],
    [
      'removes a false start that is longer than the next one',
      'THE BEST KNIFE FOR <900> THE BEST KNIFE <900> the best knife for onions',
    ],
    ['removes a false start that ends inside a word', 'THE BEST KNIFE FOR ON <900> the best knife for onions is sharp'],
    ['removes a corrected mistake', 'BAKE IT FOR TEN <300> NO SORRY <600> bake it for twenty minutes'],
    ['keeps the last of two identical sentences', 'THIS IS MY FAVORITE KNIFE <900> this is my favorite knife'],
    ['keeps parallel sentences', 'we want you to taste <500> we want you to wait'],
    ['keeps a short phrase repeated for emphasis', 'never give up <400> never give up'],
    ['keeps a repeated word', 'it is very very good'],
  ])('%s', (_, notation) => expectRemovedCapitals(notation, beats));
});
