import type { Idea } from '../../domain/idea.ts';
import { sanitizeTranscript } from '../../domain/ideaText.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { selectIdeaPosts } from './selectIdeaPosts.ts';

/** A null `title` keeps the stored one, which a generation can replace at any time. */
type IdeaTextChanges = Pick<Idea, 'summary' | 'isSummaryEdited' | 'transcript'> & { title: string | null };

/** Posts hold copies of their idea's title and series, which follow the idea while it exists. */
function updateIdea({ store }: AppRuntime, ideaId: string, changes: Partial<Idea>): void {
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;
  const updatedIdea = { ...idea, ...changes };
  store.saveRecord('ideas', updatedIdea);
  for (const { id } of selectIdeaPosts(store.getState(), ideaId)) {
    store.updateRecord('posts', id, ({ source }) => {
      if (!source) return;
      source.ideaTitle = updatedIdea.title;
      source.seriesId = updatedIdea.seriesId;
    });
  }
}

export function setIdeaText(
  runtime: AppRuntime,
  ideaId: string,
  { title, summary, isSummaryEdited, transcript }: IdeaTextChanges,
): void {
  const idea = runtime.store.getState().ideas.get(ideaId);
  if (!idea) return;
  updateIdea(runtime, ideaId, {
    title: sanitizeText(title ?? idea.title),
    isTitleEdited: idea.isTitleEdited || (title !== null && title !== idea.title),
    summary: sanitizeText(summary),
    isSummaryEdited,
    transcript: sanitizeTranscript(transcript),
  });
}

export function setIdeaSeries(runtime: AppRuntime, ideaId: string, seriesId: string | null): void {
  updateIdea(runtime, ideaId, { seriesId });
}
