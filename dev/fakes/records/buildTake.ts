import type { BeatCoverage } from '@creator/video-editing';
import type { Idea } from '../../../apps/mobile/src/domain/idea.ts';
import type { Script } from '../../../apps/mobile/src/domain/script.ts';
import type { Take } from '../../../apps/mobile/src/domain/take.ts';
import { buildScriptedIdea, SAMPLE_BEATS } from './buildScript.ts';
import { SAMPLE_PATHS } from './samplePaths.ts';

/** Without `coverageOverrides`, the transcript of a take that says the sample script word for word. */
export function buildTranscript(coverageOverrides: Partial<BeatCoverage> = {}): NonNullable<Take['transcript']> {
  const beatStatuses = SAMPLE_BEATS.map(() => 'spoken' as const);
  return {
    wordsPath: `documents/transcripts/${crypto.randomUUID()}.json`,
    coverage: { beatStatuses, numberMismatches: [], similarity: 1, ...coverageOverrides },
    wordsPerMinute: 150,
  };
}

export function buildTake(script: Script, overrides: Partial<Take> = {}): Take {
  return {
    id: crypto.randomUUID(),
    scriptId: script.id,
    scriptVersionId: script.currentVersion.id,
    reshootTarget: null,
    takeNumber: 1,
    createdAt: '2027-01-20T10:30:00.000Z',
    source: 'frontCamera',
    videoPath: SAMPLE_PATHS.take,
    thumbnailPath: SAMPLE_PATHS.portrait1,
    durationMs: 12_000,
    width: 720,
    height: 1280,
    hasAudio: true,
    wasInterrupted: false,
    transcript: null,
    ...overrides,
  };
}

/** A scripted idea with one selected take. */
export function buildFilmedIdea(overrides: Partial<Idea> = {}): { idea: Idea; script: Script; take: Take } {
  const { idea, script: unfilmedScript } = buildScriptedIdea(overrides);
  const take = buildTake(unfilmedScript);
  const script = { ...unfilmedScript, selectedTakeId: take.id };
  return { idea: { ...idea, scripts: [script], takes: [take] }, script, take };
}
