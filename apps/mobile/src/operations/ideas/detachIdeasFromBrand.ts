import { listPostSlots } from '../../domain/weekPlan.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Removes the ideas from the brand's week plans and voice signals. */
export function detachIdeasFromBrand({ store }: AppRuntime, brandId: string, ideaIds: ReadonlySet<string>): void {
  store.updateRecord('brands', brandId, (brand) => {
    brand.voiceSignals = brand.voiceSignals.filter(({ ideaId }) => !ideaIds.has(ideaId));
    for (const postSlot of listPostSlots(brand.weekPlans)) {
      if (postSlot.ideaId !== null && ideaIds.has(postSlot.ideaId)) postSlot.ideaId = null;
    }
  });
}
