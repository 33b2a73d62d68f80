import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

const series = { id: crypto.randomUUID(), name: 'Gym myths' };
const IDEAS = [buildIdea({ title: 'Belts', seriesId: series.id }), buildScriptedIdea({ title: 'Dead hangs' }).idea];

async function openIdeasTab(ideas = IDEAS) {
  const context = createTestRuntime({ seed: { ideas, brands: [buildBrand({ series: [series] })] } });
  await renderApp(context.runtime, 'Tabs', { screen: 'Ideas' });
  return context;
}

const listRows = () => screen.queryAllByLabelText(/, (Captured|Scripted), /);

async function expectOnlyRow(expectedName) {
  await waitFor(() => expect(listRows()).toHaveLength(1));
  expect(listRows()[0]).toHaveAccessibleName(expectedName);
}

it('filters by status', async () => {
  await openIdeasTab();
  await pressButton('Scripted, 1');
  await expectOnlyRow(/^Dead hangs/);
});

it('filters by series', async () => {
  const { device } = await openIdeasTab();
  device.system.dialogAnswers.menuLabel = 'Gym myths';
  await pressButton('Filter by series');
  await expectOnlyRow(/^Belts/);
});

it('shows every idea again after a search without matches', async () => {
  await openIdeasTab();
  await fireEvent.changeText(await screen.findByLabelText('Search ideas'), 'kettlebell');
  await pressButton('Show all ideas');
  await waitFor(() => expect(listRows()).toHaveLength(2));
});

it('shows the empty state when only another brand has ideas', async () => {
  await openIdeasTab([buildIdea({ brandId: crypto.randomUUID() })]);
  expect(await screen.findByText('Tap or hold to talk')).toBeOnTheScreen();
});
