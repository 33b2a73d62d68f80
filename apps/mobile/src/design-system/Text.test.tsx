import { render, screen } from '@testing-library/react-native';
import { Text } from './Text.tsx';
import { getMaxFontScale, typography } from './typography.ts';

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

it('keeps the order of the variants at the largest Dynamic Type size', () => {
  const sizes = Object.entries(typography).map(([variant, { fontSize }]) => fontSize * getMaxFontScale(variant));
  expect(sizes).toEqual(sizes.toSorted((left, right) => right - left));
});
