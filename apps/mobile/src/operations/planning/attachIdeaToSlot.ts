import { findPostSlot, listPostSlots } from '../../domain/weekPlan.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** An idea fills one slot, so it leaves any other. Does nothing when the idea or the slot no longer exists. */
export function attachIdeaToSlot({ store }: Pick<AppRuntime, 'store'>, postSlotId: string, ideaId: string): void {
  const idea = store.getState().ideas.get(ideaId);
  if (!idea) return;
  store.updateRecord('brands', idea.brandId, ({ weekPlans }) => {
    const postSlot = findPostSlot(weekPlans, postSlotId);
    if (!postSlot) return;
    const previousSlot = listPostSlots(weekPlans).find((slot) => slot.ideaId === ideaId);
    if (previousSlot) previousSlot.ideaId = null;
    postSlot.ideaId = ideaId;
  });
}
