import { buildRenderSegments, type CutSegment, type RenderSegment } from '@creator/video-editing';
import type { FileStorage } from '../../device/storage/StorageServices.ts';
import type { Take } from '../../domain/take.ts';

const ZOOM_SCALE = 1.08;

/** Adds each segment's file and crop, for the player and the renderer. */
export function resolveRenderSegments(
  files: FileStorage,
  takes: Take[],
  segments: CutSegment[],
  isZoomEnabled: boolean,
): RenderSegment[] {
  const sourcesByTakeId = new Map(
    takes.map(({ id, videoPath, width, height }) => [id, { sourceUri: files.getUri(videoPath), width, height }]),
  );
  return buildRenderSegments(segments, sourcesByTakeId, isZoomEnabled ? ZOOM_SCALE : 1);
}
