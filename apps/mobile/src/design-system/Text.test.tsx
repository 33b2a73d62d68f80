import { render, screen } from '@testing-library/react-native';
import { Text } from './Text.tsx';

it('makes room above a line that is shorter than its font', async () => {
  await render(<Text variant="numeral">Été</Text>);
  expect(screen.getByText('Été')).toHaveStyle({ paddingTop: 13, marginTop: -13 });
});

it('keeps the position that marginTop sets', async () => {
  await render(
    <Text variant="numeral" style={{ marginTop: 8 }}>
      Été
    </Text>,
  );
  expect(screen.getByText('Été')).toHaveStyle({ paddingTop: 13, marginTop: -5 });
});
