import { useAppState } from '../../store/useAppState.ts';
import { useTier } from '../billing/useTier.ts';
import { selectIsBrandReadOnly } from './requireWritableBrand.ts';

export function useIsBrandReadOnly(brandId: string): boolean {
  const tier = useTier();
  return useAppState((state) => selectIsBrandReadOnly(state, brandId, tier));
}
