import { describe, expect, it } from '@jest/globals';
import { calculateBeatCoverage } from './calculateBeatCoverage.ts';

const [FIRST, SECOND, THIRD] = [
  'Stop stretching before you lift.',
  'Long holds tell your muscles to relax completely.',
  'Save this for leg day.',
];

function measureCoverage(spokenText, beatTexts = [FIRST, SECOND, THIRD]) {
  const words = spokenText.split(' ').map((text) => ({ text }));
  return calculateBeatCoverage(
    words,
    beatTexts.map((text) => ({ spokenText: text })),
  );
}

describe('beatStatuses', () => {
  it.each([
    ['a complete take', `${FIRST} ${SECOND} ${THIRD}`, ['spoken', 'spoken', 'spoken']],
    [
      'recognition errors',
      `${FIRST} Long holes tell muscles to relax completely. ${THIRD}`,
      ['spoken', 'spoken', 'spoken'],
    ],
    ['a restart', `${FIRST} Long holds tell ${SECOND} ${THIRD}`, ['spoken', 'spoken', 'spoken']],
    ['a skipped beat', `${FIRST} ${THIRD}`, ['spoken', 'missing', 'spoken']],
    ['an early stop', `${FIRST} Long holds tell`, ['spoken', 'partial', 'missing']],
    [
      'a beat in other words',
      `${FIRST} It makes everything go soft and sleepy. ${THIRD}`,
      ['spoken', 'reworded', 'spoken'],
    ],
  ])('describes %s', async (_description, spokenText, expectedStatuses) => {
    expect((await measureCoverage(spokenText)).beatStatuses).toEqual(expectedStatuses);
  });

  it('expects nothing of a beat without words', async () => {
    expect((await measureCoverage(FIRST, [FIRST, ''])).beatStatuses).toEqual(['spoken', 'wordless']);
  });
});

describe('numberMismatches', () => {
  const findMismatches = async (scriptText, spokenText) =>
    (await measureCoverage(`I saved about ${spokenText} last month.`, [`I saved about ${scriptText} last month.`]))
      .numberMismatches;

  it.each([
    ['50', '90'],
    ['fifteen', '50'],
    ['$1,200', '$2,100'],
    ['30', 'twenty five'],
  ])('flags "%s" said as "%s"', async (scriptText, spokenText) => {
    expect(await findMismatches(scriptText, spokenText)).toEqual([{ beatIndex: 0, scriptText, spokenText }]);
  });

  it.each([
    ['50', 'fifty'],
    ['$50', '50 dollars'],
    ['25%', 'twenty five percent'],
    ['1,000', '1000'],
    ['200', 'two hundred'],
    ['10k', '10,000'],
    ['two', 'too'],
    ['[your number]', '90'],
    ['50', '90 sorry 50'],
    ['50', '90 no wait. I saved about 50'],
  ])('accepts "%s" said as "%s"', async (scriptText, spokenText) => {
    expect(await findMismatches(scriptText, spokenText)).toEqual([]);
  });
});

it('lowers the similarity for each repeated word', async () => {
  expect((await measureCoverage(`Stop stretching before ${FIRST}`, [FIRST])).similarity).toBe(5 / 8);
});
