import { describe, expect, it } from '@jest/globals';
import { writeFakeVideoHooks } from '../../../../../dev/fakes/generation/writeFakeVideoHooks.ts';
import {
  buildBeat,
  buildPostDraftsRequest,
  buildScriptRequest,
  buildVideoHooksRequest,
} from '../../../test/generationRequests.ts';
import { findPostDraftsDefect, findScriptDefect, findVideoHooksDefect } from './findReplyDefect.ts';

describe('video hooks', () => {
  const request = buildVideoHooksRequest();
  const [firstVideoHook, ...otherVideoHooks] = writeFakeVideoHooks(request).videoHooks;

  it.each([
    ['a repeated type', { type: otherVideoHooks[0].type }, /exactly once/],
    ['a repeated text', { text: otherVideoHooks[0].text.toUpperCase() }, /different text/],
    ['a pattern slot', { text: 'Fix your {lift}.' }, /pattern slot/],
    ['empty text', { text: '' }, /0\.text/],
  ])('are defective with %s', (_description, change, expectedDefect) => {
    const videoHooks = [{ ...firstVideoHook, ...change }, ...otherVideoHooks];
    expect(findVideoHooksDefect({ videoHooks }, request)).toMatch(expectedDefect);
  });

  it('are defective when there are eight', () => {
    expect(findVideoHooksDefect({ videoHooks: otherVideoHooks }, request)).toMatch(/9 items/);
  });
});

describe('a script', () => {
  const reply = { beats: [buildBeat('word '.repeat(75))] };

  it.each([
    [30, 'Its spoken text was 40% of the target length. Write more in each beat.'],
    [150, 'Its spoken text was 200% of the target length. Write less in each beat.'],
  ])('of %d words is defective for 30 seconds', (wordCount, expectedDefect) => {
    expect(findScriptDefect({ beats: [buildBeat('word '.repeat(wordCount))] }, buildScriptRequest())).toBe(
      expectedDefect,
    );
  });

  it.each([
    ['th-TH', 'หยุดยืดเส้นก่อนยกน้ำหนัก '.repeat(16)],
    ['zh-CN', '深蹲之前不要拉伸。'.repeat(19)],
    ['ja-JP', '筋トレの前に伸ばさないで。'.repeat(12)],
  ])('in %s is accepted at the length that the prompt asks for', (language, spokenText) => {
    expect(findScriptDefect({ beats: [buildBeat(spokenText)] }, buildScriptRequest({ language }))).toBeNull();
  });

  it('is defective when Revoice changes the beat count', () => {
    const rewrite = { kind: 'revoice', beats: [buildBeat('word '.repeat(70)), buildBeat('Rest.')] };
    expect(findScriptDefect(reply, buildScriptRequest({ rewrite }))).toMatch(/must keep the given 2/);
  });

  it('can change its beat count when Revoice must also fit the length', () => {
    const rewrite = { kind: 'revoice', beats: [buildBeat('word '.repeat(300)), buildBeat('Rest.')] };
    expect(findScriptDefect(reply, buildScriptRequest({ rewrite }))).toBeNull();
  });
});

describe('post drafts', () => {
  const buildDraft = (fields) => ({
    platform: 'tiktok',
    title: null,
    caption: 'Skip the mat.',
    hashtags: [],
    ...fields,
  });
  const findDefect = (postDrafts, platforms = postDrafts.map(({ platform }) => platform)) =>
    findPostDraftsDefect({ postDrafts }, buildPostDraftsRequest({ platforms }));

  it.each([
    [
      'hashtags that exceed X’s length',
      { platform: 'x', caption: 'a'.repeat(275), hashtags: ['squat'] },
      /limit of 280/,
    ],
    ['Japanese that X counts twice', { platform: 'x', caption: 'あ'.repeat(141) }, /limit of 280/],
    ['six Instagram hashtags', { platform: 'instagram', hashtags: ['a', 'b', 'c', 'd', 'e', 'f'] }, /up to 5 hashtags/],
    ['no YouTube title', { platform: 'youtube' }, /needs a title/],
    ['an empty caption', { caption: '' }, /no caption/],
    ['a NUL character', { caption: 'Skip\0' }, /NUL/],
  ])('are defective with %s', (_description, fields, expectedDefect) => {
    expect(findDefect([buildDraft(fields)])).toMatch(expectedDefect);
  });

  it('are defective with a placeholder, which the defect does not quote', () => {
    expect(findDefect([buildDraft({ caption: 'Up [Dana’s number].' })])).toBe(
      'The tiktok draft must not contain square brackets.',
    );
  });

  it('are defective without a requested platform', () => {
    expect(findDefect([buildDraft()], ['tiktok', 'x'])).toMatch(/one draft for each of: tiktok, x/);
  });

  it('are defective with the same caption twice', () => {
    expect(findDefect([buildDraft(), buildDraft({ platform: 'x' })])).toMatch(/different caption/);
  });
});
