import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../dev/fakes/records/buildAccount.ts';
import { buildBrands } from '../../../dev/fakes/records/buildBrand.ts';

/** Moves the idea to a second brand of a Pro account, as it is after a downgrade from Studio. */
export function moveToReadOnlyBrand(store, ideaId) {
  const [, brand] = buildBrands(2);
  store.saveValue('account', buildAccount({ tier: 'pro' }));
  store.saveRecord('brands', brand);
  store.updateRecord('ideas', ideaId, (idea) => {
    idea.brandId = brand.id;
  });
}

export async function expectBrandPaywall() {
  expect(await screen.findByText('More brands come with Studio.')).toBeOnTheScreen();
}
