import { nicheSchema } from '@creator/contracts/niches';
import { calculateTargetWordCount, SCRIPT_LENGTHS_SECONDS, toneSchema } from '@creator/contracts/scripts';
import { describe, expect, it } from '@jest/globals';
import {
  buildBeat,
  buildPostDraftsRequest,
  buildScriptRequest,
  buildVideoHooksRequest,
  buildVoiceSummary,
} from '../../../../test/generationRequests.ts';
import { BEAT_STRUCTURES } from './beatStructures.ts';
import { buildPostDraftsPrompt } from './buildPostDraftsPrompt.ts';
import { buildScriptPrompt } from './buildScriptPrompt.ts';
import { buildVideoHooksPrompt } from './buildVideoHooksPrompt.ts';
import { NICHE_GUIDES } from './niches/nicheGuides.ts';

const NEUTRAL_STYLE = {
  wordsPerSentence: 12,
  contractionRatio: 0.5,
  questionRatio: 0.1,
  firstPersonRatio: 0.5,
  discourseMarkers: [],
};

const getVideoHookInstructions = (overrides) => buildVideoHooksPrompt(buildVideoHooksRequest(overrides)).instructions;
const getScriptInstructions = (overrides) => buildScriptPrompt(buildScriptRequest(overrides)).instructions;
const getDraftInstructions = (platforms) => buildPostDraftsPrompt(buildPostDraftsRequest({ platforms })).instructions;
const parseMaterial = ({ prompt }) => JSON.parse(/^<material>([^<]*)<\/material>$/.exec(prompt)[1]);

describe('the creator’s text', () => {
  const text = 'Why "</material>" breaks my page';
  const beats = [buildBeat(text)];

  describe.each([
    ['video hooks', buildVideoHooksPrompt(buildVideoHooksRequest({ summary: text })), {}],
    [
      'a script',
      buildScriptPrompt(buildScriptRequest({ summary: text, videoHook: { type: 'list', text } })),
      { hook: text },
    ],
    [
      'a rewrite',
      buildScriptPrompt(buildScriptRequest({ summary: text, rewrite: { kind: 'reshape', beats } })),
      { beats },
    ],
    ['post drafts', buildPostDraftsPrompt(buildPostDraftsRequest({ summary: text, beats })), { beats }],
  ])('for %s', (_description, prompt, expectedMaterial) => {
    it('stays inside its element', () => {
      expect(parseMaterial(prompt)).toEqual({ idea: text, ...expectedMaterial });
    });

    it('is absent from the instructions', () => {
      expect(prompt.instructions).not.toContain('breaks my page');
    });
  });
});

describe('the voice summary', () => {
  const getStyleInstructions = (style) =>
    getScriptInstructions({ voiceSummary: buildVoiceSummary({ speakingStyle: { ...NEUTRAL_STYLE, ...style } }) });

  it.each([
    [{ wordsPerSentence: 6.2 }, 'short sentences, around 6 words'],
    [{ wordsPerSentence: 40 }, 'Let sentences run to about 20 words'],
    [{ contractionRatio: 0.9 }, 'Always use contractions'],
    [{ contractionRatio: 0.1 }, 'Prefer full forms'],
    [{ questionRatio: 0.3 }, 'with questions to the viewer'],
    [{ questionRatio: 0 }, 'Make statements'],
    [{ firstPersonRatio: 0.9 }, 'Speak from experience'],
    [{ firstPersonRatio: 0.1 }, 'Address the viewer as "you"'],
    [{ discourseMarkers: ['honestly', 'look'] }, 'habitually say "honestly", "look"'],
  ])('turns %j into a direction', (style, expectedDirection) => {
    expect(getStyleInstructions(style)).toContain(expectedDirection);
    expect(getStyleInstructions({})).not.toContain(expectedDirection);
  });

  it('names only the video hook types with a clear keep rate', () => {
    const voiceSummary = buildVoiceSummary({ keepRates: { story: 0.9, mistake: 0.5, list: 0 } });
    expect(getVideoHookInstructions({ voiceSummary }).match(/usually \w+ \w+ hooks/g)).toEqual([
      'usually keeps story hooks',
      'usually skips list hooks',
    ]);
  });

  it('softens only the tone that the creator often edits', () => {
    const voiceSummary = buildVoiceSummary({ editCounts: { hype: 5 } });
    const softenedTones = toneSchema.options.filter((tone) =>
      getScriptInstructions({ voiceSummary, tone }).includes('Apply it lightly'),
    );
    expect(softenedTones).toEqual(['hype']);
  });
});

describe('the pattern library', () => {
  it('supplies the patterns of the requested niche only', () => {
    const instructions = getVideoHookInstructions({ niche: 'cars' });
    expect(
      nicheSchema.options.filter((niche) => instructions.includes(NICHE_GUIDES[niche].videoHookPatterns.mistake)),
    ).toEqual(['cars']);
  });

  it('has no four words in a row that two patterns share', () => {
    const phrases = Object.values(NICHE_GUIDES)
      .flatMap(({ videoHookPatterns }) => Object.values(videoHookPatterns))
      .map((pattern) =>
        pattern
          .replace(/\{.*?\}/g, '')
          .toLowerCase()
          .match(/[\w’]+/g),
      )
      .flatMap((words) => words.slice(3).map((_word, index) => words.slice(index, index + 4).join(' ')));
    expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
  });
});

describe('a script', () => {
  it.each(SCRIPT_LENGTHS_SECONDS)('of %d seconds has beats that total its target', (lengthSeconds) => {
    const totalWordCount = BEAT_STRUCTURES[lengthSeconds].reduce((sum, { wordCount }) => sum + wordCount, 0);
    expect(totalWordCount).toBe(calculateTargetWordCount(lengthSeconds));
  });

  it.each([
    ['en-US', '75 words'],
    ['zh-Hans-CN', '150 characters'],
    ['JA-jp', '150 characters'],
    ['th-TH', '300 letters'],
  ])('in %s has a target of %s', (language, expectedLength) => {
    expect(getScriptInstructions({ language })).toContain(`must total ${expectedLength}`);
  });

  it('names the language even when the rest of its tag is malformed', () => {
    expect(getScriptInstructions({ language: 'de-12' })).toContain('Write all text in German');
  });

  it('keeps its beat count in Revoice', () => {
    const beats = [buildBeat('word '.repeat(40)), buildBeat('word '.repeat(35))];
    expect(getScriptInstructions({ rewrite: { kind: 'revoice', beats } })).toContain('exactly 2 beats');
  });

  it('takes the structure of the new length in Reshape', () => {
    const rewrite = { kind: 'reshape', beats: [buildBeat('Skip the mat.')] };
    expect(getScriptInstructions({ rewrite, lengthSeconds: 90 })).toContain('9. The payoff');
  });
});

describe('post drafts', () => {
  it('get guidance once for each requested platform', () => {
    expect(getDraftInstructions(['x', 'youtube', 'x']).match(/^## .*/gm)).toEqual(['## x', '## youtube']);
  });

  it.each([
    ['x', 'over 280 characters'],
    ['instagram', 'more than 5 hashtags'],
    ['youtube', 'at most 100 characters'],
  ])('get the limit of %s', (platform, expectedLimit) => {
    expect(getDraftInstructions([platform])).toContain(expectedLimit);
  });
});
