import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ListRow } from './ListRow.tsx';

async function renderRow(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await render(<ListRow title="Instagram" value="@mayalifts" />);
  return { titleColumn: screen.getByText('Instagram').parent, value: screen.getByText('@mayalifts') };
}

it('shows the value beside the title at the default text size', async () => {
  const { titleColumn, value } = await renderRow(1);
  expect(titleColumn).not.toContainElement(value);
});

it('shows the value below the title at a large text size', async () => {
  const { titleColumn, value } = await renderRow(2);
  expect(titleColumn).toContainElement(value);
});
