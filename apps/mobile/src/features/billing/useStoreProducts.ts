import { PRODUCTS } from '@creator/contracts/products';
import { useEffect, useState } from 'react';
import type { StoreProduct } from '../../device/account/AccountServices.ts';
import { useServices } from '../../device/useServices.ts';

/** `storeProducts` is null while loading, and empty when the App Store is unavailable. */
export function useStoreProducts(): { storeProducts: StoreProduct[] | null; reloadProducts: () => void } {
  const { purchases } = useServices();
  const [storeProducts, setStoreProducts] = useState<StoreProduct[] | null>(null);
  const isLoading = storeProducts === null;

  useEffect(() => {
    if (isLoading)
      purchases
        .loadProducts(PRODUCTS.map((product) => product.productId))
        .then(setStoreProducts, () => setStoreProducts([]));
  }, [purchases, isLoading]);

  return { storeProducts, reloadProducts: () => setStoreProducts(null) };
}
