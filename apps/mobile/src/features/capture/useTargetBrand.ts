import type { Brand } from '../../domain/brand.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { selectActiveBrand, selectBrands } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

/** The brand that the draft is saved to: the active one, or the default one while that is read-only. */
export function useTargetBrand(): Brand {
  const activeBrand = useAppState(selectActiveBrand);
  const [defaultBrand = activeBrand] = useAppState(selectBrands);
  return useIsBrandReadOnly(activeBrand.id) ? defaultBrand : activeBrand;
}
