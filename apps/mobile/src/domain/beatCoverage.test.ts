import { buildFilmedIdea, buildTake, buildTranscript } from '../../../../dev/fakes/records/buildTake.ts';
import { describeBeatCoverage, suggestBestTake } from './beatCoverage.ts';

it.each([
  ['spoken spoken wordless', 'All 3 beats'],
  ['spoken', 'The whole script'],
  ['spoken partial missing', 'Stopped at beat 2'],
  ['spoken spoken missing wordless', 'Stopped at beat 3'],
  ['spoken missing spoken', 'Skipped beat 2'],
  ['missing missing spoken', 'Skipped beats 1 and 2'],
  ['missing missing missing spoken', 'Skipped 3 beats'],
  ['partial spoken', 'Skipped part of beat 1'],
  ['spoken reworded spoken', 'Off script in beat 2'],
])('describes "%s" as "%s"', (statuses, expected) => {
  expect(describeBeatCoverage(buildTranscript({ beatStatuses: statuses.split(' ') }).coverage)).toBe(expected);
});

it('does not count beats in a take that shares nothing with the script', () => {
  const { coverage } = buildTranscript({ beatStatuses: ['reworded', 'missing'], similarity: 0 });
  expect(describeBeatCoverage(coverage)).toBe('In your own words');
});

describe('suggestBestTake', () => {
  const numberMismatches = [{ beatIndex: 0, scriptText: '50', spokenText: '90' }];

  it.each([
    ['a wrong number to a skipped beat', [{ numberMismatches }, { beatStatuses: ['missing', 'spoken'] }], 1],
    ['stumbles to a wrong number', [{ similarity: 0.6 }, { numberMismatches }], 1],
    ['fewer stumbles', [{ similarity: 0.9 }, { similarity: 0.8 }], 1],
    ['the newer of two equal takes', [{}, {}], 2],
    ['no suggestion for a single take', [{}], undefined],
  ])('prefers %s', (_description, coverages, expectedTakeNumber) => {
    const { idea, script } = buildFilmedIdea();
    const takes = coverages.map((coverage, index) =>
      buildTake(script, { takeNumber: index + 1, transcript: buildTranscript(coverage) }),
    );
    expect(suggestBestTake(idea, takes)?.takeNumber).toBe(expectedTakeNumber);
  });
});
