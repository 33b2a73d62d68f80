import type { ReactNode } from 'react';
import { useIsBrandReadOnly } from '../operations/brands/useIsBrandReadOnly.ts';
import { ReadOnlyBanner } from './ReadOnlyBanner.tsx';

export function ReadOnlyBrandBanner({ brandId }: { brandId: string }): ReactNode {
  return useIsBrandReadOnly(brandId) && <ReadOnlyBanner requiredTier="studio" reason="brands" />;
}
