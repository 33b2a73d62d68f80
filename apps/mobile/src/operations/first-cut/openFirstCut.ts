import type { AppRuntime } from '../AppRuntime.ts';
import { findCutOfTake } from './findCut.ts';
import { requireFirstCut } from './requireFirstCut.ts';

/** Opens the take's cut, or processes the take when it has none. Any paywall comes before the processing. */
export async function openFirstCut(runtime: AppRuntime, ideaId: string, takeId: string): Promise<void> {
  const idea = runtime.store.getState().ideas.get(ideaId);
  if (!idea) return;
  const cut = findCutOfTake(idea, takeId);
  if (!(await requireFirstCut(runtime, cut))) return;
  if (cut) runtime.navigation.navigate('FirstCut', { ideaId, cutId: cut.id });
  else runtime.navigation.navigate('FirstCutProcessing', { ideaId, takeId });
}
