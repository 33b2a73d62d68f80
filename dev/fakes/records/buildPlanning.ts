import type { FilmSlot } from '../../../apps/mobile/src/domain/filmSlot.ts';
import type { Idea } from '../../../apps/mobile/src/domain/idea.ts';
import type { PostSource } from '../../../apps/mobile/src/domain/post.ts';

export function buildFilmSlot(overrides: Partial<FilmSlot> = {}): FilmSlot {
  return { id: crypto.randomUUID(), scheduledAt: '2027-01-21T10:30:00.000Z', isCompleted: false, ...overrides };
}

/** Links a post to `idea`, and to its newest cut and export when it has them. */
export function buildPostSource(idea: Idea): PostSource {
  const cut = idea.cuts.at(-1);
  return {
    ideaId: idea.id,
    cutId: cut?.id ?? crypto.randomUUID(),
    cutExportId: cut?.exports.at(-1)?.id ?? crypto.randomUUID(),
    ideaTitle: idea.title,
    videoHookType: null,
    seriesId: idea.seriesId,
  };
}
