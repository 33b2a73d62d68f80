import type { Idea } from '../../domain/idea.ts';
import { sanitizeTranscript, type IdeaText } from '../../domain/ideaText.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { selectIdeaPosts } from './selectIdeaPosts.ts';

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
  { title, summary, isSummaryEdited, transcript }: IdeaText & Pick<Idea, 'isSummaryEdited'>,
): void {
  const idea = runtime.store.getState().ideas.get(ideaId);
  if (!idea) return;
  updateIdea(runtime, ideaId, {
    title: sanitizeText(title),
    isTitleEdited: idea.isTitleEdited || title !== idea.title,
    summary: sanitizeText(summary),
    isSummaryEdited,
    transcript: sanitizeTranscript(transcript),
  });
}

export function setIdeaSeries(runtime: AppRuntime, ideaId: string, seriesId: string | null): void {
  updateIdea(runtime, ideaId, { seriesId });
}
