import { platformSchema } from '@creator/contracts/platforms';
import { SCRIPT_LENGTHS_SECONDS } from '@creator/contracts/scripts';
import { describe, expect, it } from '@jest/globals';
import {
  findPostDraftsDefect,
  findScriptDefect,
  findVideoHooksDefect,
} from '../../../apps/server/src/features/generation/findReplyDefect.ts';
import {
  buildBeat,
  buildPostDraftsRequest,
  buildScriptRequest,
  buildVideoHooksRequest,
  SAMPLE_SUMMARY,
} from '../../../apps/server/test/generationRequests.ts';
import { createFakeGenerationProvider } from './createFakeGenerationProvider.ts';

const provider = createFakeGenerationProvider();

describe.each([
  ['an ordinary idea', SAMPLE_SUMMARY],
  ['one word', 'Pasta'],
  ['one long word', 'a'.repeat(800)],
  ['one long sentence', 'we go up '.repeat(88)],
  ['emoji', '🔥'.repeat(400)],
  ['markup', 'Use <b>{name}</b> for [your number] of $AAPL and $TSLA #a #b #c #d #e #f'],
  ['Chinese', '深蹲之前不要拉伸'.repeat(100)],
  ['Thai', 'หยุดยืดเส้นก่อนยกน้ำหนัก '.repeat(30)],
])('for %s', (_description, summary) => {
  const videoHook = { type: 'story', text: summary.slice(0, 300) };
  const beats = [buildBeat(videoHook.text), buildBeat(summary)];

  it('writes valid video hooks', async () => {
    const request = buildVideoHooksRequest({ summary });
    const { reply } = await provider.generateVideoHooks(request);
    expect(findVideoHooksDefect(reply, request)).toBeNull();
  });

  it.each([
    ['script', null],
    ['Reshape', { kind: 'reshape', beats }],
    ['Revoice', { kind: 'revoice', beats }],
  ])('writes a valid %s of every length', async (_kind, rewrite) => {
    for (const lengthSeconds of SCRIPT_LENGTHS_SECONDS) {
      const request = buildScriptRequest({ summary, videoHook, lengthSeconds, rewrite });
      const { reply } = await provider.generateScript(request);
      expect(findScriptDefect(reply, request)).toBeNull();
    }
  });

  it('writes valid post drafts', async () => {
    const request = buildPostDraftsRequest({ summary, beats, platforms: platformSchema.options });
    const { reply } = await provider.generatePostDrafts(request);
    expect(findPostDraftsDefect(reply, request)).toBeNull();
  });
});

it('writes nine other video hooks for a second deck', async () => {
  const results = [
    await provider.generateVideoHooks(buildVideoHooksRequest()),
    await provider.generateVideoHooks(buildVideoHooksRequest()),
  ];
  expect(new Set(results.flatMap(({ reply }) => reply.videoHooks.map(({ text }) => text))).size).toBe(18);
});

it('keeps an edited sentence in Reshape', async () => {
  const rewrite = { kind: 'reshape', beats: [buildBeat('Skip the mat.'), buildBeat('Priya added thirty pounds.')] };
  const { reply } = await provider.generateScript(buildScriptRequest({ rewrite }));
  expect(reply.beats[1].spokenText).toContain('Priya added thirty pounds.');
});
