import { buildSpeechTimeline, findMainSentence } from './buildSpeechTimeline.ts';
import { suggestTrim } from './suggestTrim.ts';

/** One word a second. The filler is removed, so the 9 s take is published as 8 s. */
const WORDS = [
  ['Stop', 0],
  ['stretching.', 0],
  ['Um,', null],
  ['Ask', 1],
  ['Dr.', 1],
  ['Lee.', 1],
  ['Really', 1],
  ['Ramp', 2],
  ['up.', 2],
].map(([text, beatIndex], index) => ({ text, beatIndex, startMs: index * 1000, endMs: (index + 1) * 1000 }));
const wordsByTakeId = new Map([['take', WORDS]]);
const FILLER_RANGE = { startMs: 2000, endMs: 3000, reason: 'filler', isRestored: false };
const CLIP = { takeId: 'take', sourceRange: { startMs: 0, endMs: 9000 }, removedRanges: [FILLER_RANGE] };

function buildTimeline(captionEdits = []) {
  return buildSpeechTimeline({ durationMs: 8000, edit: { clips: [CLIP], captionEdits } }, wordsByTakeId);
}

describe('buildSpeechTimeline', () => {
  it('ends a sentence at its punctuation or at a new beat', () => {
    expect(buildTimeline().sentences.map(({ text }) => text)).toEqual([
      'Stop stretching.',
      'Ask Dr. Lee.',
      'Really',
      'Ramp up.',
    ]);
  });

  it('covers the published video with beats, in output time', () => {
    expect(buildTimeline().beatSpans).toEqual([
      { beatIndex: 0, startMs: 0, endMs: 2000 },
      { beatIndex: 1, startMs: 2000, endMs: 6000 },
      { beatIndex: 2, startMs: 6000, endMs: 8000 },
    ]);
  });

  it('uses a corrected spelling', () => {
    expect(buildTimeline([{ takeId: 'take', wordIndex: 5, text: 'Li.' }]).sentences[1].text).toBe('Ask Dr. Li.');
  });

  it('retains a word whose caption is hidden', () => {
    expect(buildTimeline([{ takeId: 'take', wordIndex: 0, text: '' }]).sentences[0].text).toBe('Stop stretching.');
  });
});

describe('findMainSentence', () => {
  it('takes the sentence that fills most of the range', () => {
    expect(findMainSentence(buildTimeline().sentences, { startMs: 1500, endMs: 3500 }).text).toBe('Ask Dr. Lee.');
  });
});

describe('suggestTrim', () => {
  function trimSentence(sentenceIndex, currentClips = [CLIP]) {
    const timeline = buildTimeline();
    return suggestTrim({ currentClips, wordsByTakeId, timeline, sentence: timeline.sentences[sentenceIndex] });
  }

  it('removes the sentence as one range of source time', () => {
    expect(trimSentence(1).clips[0].removedRanges).toEqual([
      FILLER_RANGE,
      { startMs: 3000, endMs: 6000, reason: 'manual', isRestored: false },
    ]);
  });

  it('retains an edit that was made after publishing', () => {
    const editedClip = { ...CLIP, removedRanges: [{ ...FILLER_RANGE, isRestored: true }] };
    expect(trimSentence(1, [editedClip])).toMatchObject({ trimmedMs: 3000, durationMs: 6000 });
  });

  it('recognizes a trim that was applied', () => {
    expect(trimSentence(1, trimSentence(1).clips)).toEqual({ status: 'applied', durationMs: 5000 });
  });

  it('does not trim a reshoot in place of the published take', () => {
    expect(trimSentence(1, [{ ...CLIP, takeId: 'reshoot' }])).toEqual({ status: 'replaced' });
  });

  it('does not trim the video hook', () => {
    expect(trimSentence(0)).toEqual({ status: 'essential' });
  });

  it('does not trim more than half of the cut', () => {
    expect(trimSentence(1, [{ ...CLIP, sourceRange: { startMs: 0, endMs: 6000 } }])).toEqual({ status: 'essential' });
  });
});
