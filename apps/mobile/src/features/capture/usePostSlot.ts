import { findPostSlot, type PostSlot } from '../../domain/weekPlan.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

export function usePostSlot(postSlotId: string | null): PostSlot | undefined {
  return useAppState((state) =>
    postSlotId === null ? undefined : findPostSlot(selectActiveBrand(state).weekPlans, postSlotId),
  );
}
