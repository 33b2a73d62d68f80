import { act } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrands } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { requirePostChange } from './requirePostChange.ts';

const brands = buildBrands(2);
const createProRuntime = () => createTestRuntime({ seed: { brands, account: buildAccount({ tier: 'pro' }) } }).runtime;

it('shows the Studio paywall for a post of a read-only brand', async () => {
  const runtime = createProRuntime();
  await renderApp(runtime);
  await act(async () => void requirePostChange(runtime, buildScheduledPost({ brandId: brands[1].id })));
  expect(runtime.navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { tier: 'studio' } });
});

it('allows a post whose brand is not on this phone', async () => {
  expect(await requirePostChange(createProRuntime(), buildScheduledPost({ brandId: crypto.randomUUID() }))).toBe(true);
});
