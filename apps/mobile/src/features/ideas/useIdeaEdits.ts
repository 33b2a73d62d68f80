import type { Idea } from '../../domain/idea.ts';
import { requireWritableBrand } from '../../operations/brands/requireWritableBrand.ts';
import { switchBrand } from '../../operations/brands/switchBrand.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

type IdeaEdits = Record<'editText' | 'chooseSeries' | 'chooseBrand' | 'writeScript', () => Promise<void>> & {
  editFilmSlot: (filmSlotId: string) => Promise<void>;
};

/** Functions that open the idea's editors, after the paywall when its brand is read-only. */
export function useIdeaEdits({ id: ideaId, brandId }: Idea): IdeaEdits {
  const runtime = useRuntime();
  const { navigation } = runtime;

  async function startEdit(openEditor: () => void): Promise<void> {
    if (!(await requireWritableBrand(runtime, brandId))) return;
    // The editors read the active brand, which a notification can have changed since the idea was opened.
    switchBrand(runtime, brandId);
    openEditor();
  }

  return {
    editText: () => startEdit(() => navigation.navigate('EditIdea', { ideaId })),
    chooseSeries: () => startEdit(() => navigation.navigate('IdeaSeries', { ideaId })),
    chooseBrand: () => startEdit(() => navigation.navigate('IdeaBrand', { ideaId })),
    writeScript: () => startEdit(() => navigation.navigate('WriteScript', { ideaId, videoHookId: null })),
    editFilmSlot: (filmSlotId) => startEdit(() => navigation.navigate('ScheduleFilming', { ideaId, filmSlotId })),
  };
}
