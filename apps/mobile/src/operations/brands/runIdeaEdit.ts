import type { AppRuntime } from '../AppRuntime.ts';
import { isBrandReadOnly, requireWritableBrand } from './requireWritableBrand.ts';

/** Calls `applyEdit` synchronously when the idea's brand is writable, and otherwise only after an upgrade at the paywall. */
export async function runIdeaEdit(runtime: AppRuntime, ideaId: string, applyEdit: () => unknown): Promise<void> {
  const idea = runtime.store.getState().ideas.get(ideaId);
  if (!idea) return;
  if (!isBrandReadOnly(runtime, idea.brandId) || (await requireWritableBrand(runtime, idea.brandId))) await applyEdit();
}
