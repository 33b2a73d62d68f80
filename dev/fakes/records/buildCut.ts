import { DEFAULT_CAPTION_SETTINGS } from '../../../apps/mobile/src/domain/captionSettings.ts';
import { copyCutEdit, type Cut, type CutExport } from '../../../apps/mobile/src/domain/cut.ts';
import type { Idea } from '../../../apps/mobile/src/domain/idea.ts';
import type { Take } from '../../../apps/mobile/src/domain/take.ts';
import { buildFilmedIdea } from './buildTake.ts';
import { SAMPLE_PATHS } from './samplePaths.ts';

export function buildCut(take: Take, overrides: Partial<Cut> = {}): Cut {
  return {
    id: crypto.randomUUID(),
    scriptId: take.scriptId,
    createdAt: '2027-01-20T10:35:00.000Z',
    clips: [{ takeId: take.id, sourceRange: { startMs: 0, endMs: take.durationMs }, removedRanges: [] }],
    replacedClips: [],
    captionEdits: [],
    captionSettings: DEFAULT_CAPTION_SETTINGS,
    isZoomEnabled: true,
    isOverlayTextEnabled: true,
    takeAnalyses: [],
    exports: [],
    ...overrides,
  };
}

/** A filmed idea with one exported cut. */
export function buildExportedIdea(overrides: Partial<Idea> = {}): { idea: Idea; cut: Cut; cutExport: CutExport } {
  const { idea, take } = buildFilmedIdea(overrides);
  const cutExport: CutExport = {
    id: crypto.randomUUID(),
    createdAt: '2027-01-20T10:40:00.000Z',
    videoPath: SAMPLE_PATHS.take,
    thumbnailPath: SAMPLE_PATHS.portrait1,
    durationMs: 31_000,
    byteCount: 2_000_000,
    edit: copyCutEdit(buildCut(take)),
  };
  const cut = buildCut(take, { exports: [cutExport] });
  return { idea: { ...idea, cuts: [cut] }, cut, cutExport };
}
