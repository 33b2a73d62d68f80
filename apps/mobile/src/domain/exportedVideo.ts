import type { Cut, CutExport } from './cut.ts';
import type { Idea } from './idea.ts';
import type { PostSource } from './post.ts';
import { findScriptVersion, type ScriptVersion } from './script.ts';

export type CutExportIds = Pick<PostSource, 'ideaId' | 'cutId' | 'cutExportId'>;

/** A cut export with the records that contain it. */
export type ExportedVideo = { idea: Idea; cut: Cut; cutExport: CutExport };

export function findExportedVideo(ideas: ReadonlyMap<string, Idea>, ids: CutExportIds | null): ExportedVideo | null {
  if (!ids) return null;
  const idea = ideas.get(ids.ideaId);
  const cut = idea?.cuts.find(({ id }) => id === ids.cutId);
  const cutExport = cut?.exports.find(({ id }) => id === ids.cutExportId);
  return idea && cut && cutExport ? { idea, cut, cutExport } : null;
}

export function buildPostSource({ idea, cut, cutExport }: ExportedVideo): PostSource {
  const videoHookId = idea.scripts.find(({ id }) => id === cut.scriptId)?.videoHookId;
  return {
    ideaId: idea.id,
    cutId: cut.id,
    cutExportId: cutExport.id,
    ideaTitle: idea.title,
    videoHookType: idea.videoHooks.find(({ id }) => id === videoHookId)?.type ?? null,
    seriesId: idea.seriesId,
  };
}

/** The version that was filmed, which can be older than the script's current one. */
export function findFilmedScriptVersion({ idea, cut }: ExportedVideo): ScriptVersion | undefined {
  const script = idea.scripts.find(({ id }) => id === cut.scriptId);
  const take = idea.takes.find(({ id }) => id === cut.clips[0]?.takeId);
  return (script && take && findScriptVersion(script, take.scriptVersionId)) ?? script?.currentVersion;
}
