import { buildFilmedIdea, buildTake, buildTranscript } from '../../../../dev/fakes/records/buildTake.ts';
import { calculateSpeakingRate, measureWordsPerMinute } from './speakingRate.ts';

const buildWords = (wordCount, offsetMs = 0) =>
  Array.from({ length: wordCount }, (_, index) => ({
    text: 'word',
    startMs: offsetMs + index * 500,
    endMs: offsetMs + (index + 1) * 500,
  }));

function buildIdeaWithRates(rates, overrides) {
  const { idea, script } = buildFilmedIdea(overrides);
  const takes = rates.map((wordsPerMinute, index) =>
    buildTake(script, {
      createdAt: new Date(index * 60_000).toISOString(),
      transcript: { ...buildTranscript(), wordsPerMinute },
    }),
  );
  return { ...idea, takes };
}

const calculateRate = (...ideas) => calculateSpeakingRate(new Map(ideas.map((idea) => [idea.id, idea])), ideas[0].id);

describe('measureWordsPerMinute', () => {
  it('measures steady speech', () => {
    expect(measureWordsPerMinute(buildWords(40))).toBe(120);
  });

  it('counts a long pause as a breath', () => {
    expect(measureWordsPerMinute([...buildWords(20), ...buildWords(20, 60_000)])).toBe(117);
  });

  it('does not measure a few words', () => {
    expect(measureWordsPerMinute(buildWords(19))).toBeNull();
  });
});

describe('calculateSpeakingRate', () => {
  it.each([
    ['rounds the median to the speed slider’s step', [100, 173, null, 210], 175],
    ['stays within the speed slider’s range', [300], 220],
    ['forgets old takes', [...Array(20).fill(100), ...Array(5).fill(180)], 180],
  ])('%s', (_description, rates, wordsPerMinute) => {
    expect(calculateRate(buildIdeaWithRates(rates))).toEqual({ wordsPerMinute, isMeasured: true });
  });

  it('uses the takes of the brand’s other ideas', () => {
    expect(calculateRate(buildIdeaWithRates([]), buildIdeaWithRates([180])).wordsPerMinute).toBe(180);
  });

  it('ignores the takes of another brand', () => {
    const otherIdea = buildIdeaWithRates([180], { brandId: crypto.randomUUID() });
    expect(calculateRate(buildIdeaWithRates([]), otherIdea)).toEqual({ wordsPerMinute: 150, isMeasured: false });
  });
});
