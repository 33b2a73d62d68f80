import { buildBrands } from '../../dev/fakes/records/buildBrand.ts';

/** Moves every idea to a second brand, which is read-only without Studio. */
export function moveIdeasToReadOnlyBrand(page) {
  return page.evaluate((brand) => {
    const { store } = window.preview.runtime;
    store.saveRecord('brands', brand);
    for (const idea of store.getState().ideas.values()) store.saveRecord('ideas', { ...idea, brandId: brand.id });
  }, buildBrands(2)[1]);
}
