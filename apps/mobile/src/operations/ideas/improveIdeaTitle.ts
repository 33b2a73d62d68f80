import { buildTitleRequest, parseGeneratedTitle } from '../../domain/summary/titleRequest.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Replaces the title with one from the phone's language model, unless the idea's text changes meanwhile. */
export async function improveIdeaTitle({ store, services }: AppRuntime, ideaId: string): Promise<void> {
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;
  const reply = await services.languageModel.generateTitle(buildTitleRequest(idea.summary, idea.locale));
  const title = parseGeneratedTitle(reply ?? '', idea.summary);

  const currentIdea = store.getState().ideas.get(ideaId);
  if (title !== null && currentIdea?.title === idea.title && currentIdea.summary === idea.summary)
    store.saveRecord('ideas', { ...currentIdea, title });
}
