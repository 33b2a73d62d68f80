import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createCutFixture } from '../../../test/createCutFixture.ts';
import { expectBrandPaywall, moveToReadOnlyBrand } from '../../../test/moveToReadOnlyBrand.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

async function openReadOnlyCut(screenName) {
  const fixture = await createCutFixture();
  moveToReadOnlyBrand(fixture.store, fixture.reference.ideaId);
  await renderApp(fixture.runtime, screenName, fixture.reference);
  return fixture;
}

const restorePauses = async () => fireEvent.press(await screen.findByRole('checkbox', { name: 'Cut 2 pauses' }));

it('says that the cut is read-only', async () => {
  await openReadOnlyCut('FirstCut');
  expect(await screen.findByText('Read-only on Pro')).toBeOnTheScreen();
});

it.each([
  ['FirstCut', 'checkbox', 'Cut 2 pauses'],
  ['FirstCut', 'button', 'Adapt and post'],
  ['CutCaptions', 'radio', 'Boxed'],
])('shows the paywall on %s for the %s %s', async (screenName, role, name) => {
  const { getIdeaCut } = await openReadOnlyCut(screenName);
  const { cut } = getIdeaCut();
  await fireEvent.press(await screen.findByRole(role, { name }));
  await expectBrandPaywall();
  expect(getIdeaCut().cut).toEqual(cut);
});

it.each(['Cut word', 'Edit caption', 'Reshoot'])('shows the paywall for %s on a word', async (buttonName) => {
  await openReadOnlyCut('CutWords');
  await pressButton('Long');
  await pressButton(buttonName);
  await expectBrandPaywall();
});

it('shows the paywall for undoing an edit from before the downgrade', async () => {
  const { runtime, store, reference } = await createCutFixture();
  await renderApp(runtime, 'FirstCut', reference);
  await restorePauses();
  await act(async () => moveToReadOnlyBrand(store, reference.ideaId));
  await pressButton('Undo');
  await expectBrandPaywall();
});

it('applies the edit once the user has Studio again', async () => {
  const { store } = await openReadOnlyCut('FirstCut');
  await restorePauses();
  await expectBrandPaywall();
  await act(async () => store.saveValue('account', buildAccount({ tier: 'studio' })));
  expect(await screen.findByLabelText('Cut from 0:06 to 0:05')).toBeOnTheScreen();
});
