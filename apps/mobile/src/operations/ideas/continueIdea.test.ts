import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { continueIdea } from './continueIdea.ts';

async function continueExportedIdea(tier, cutChanges = {}) {
  const { idea, cut, cutExport } = buildExportedIdea();
  const ideas = [{ ...idea, cuts: [{ ...cut, ...cutChanges }] }];
  const { runtime } = createTestRuntime({ seed: { ideas, account: buildAccount({ tier }) } });
  await runtime.services.files.writeText(cutExport.videoPath, 'mp4');
  const navigate = jest.fn();
  await continueIdea({ ...runtime, navigation: { navigate } }, idea.id);
  return navigate.mock.calls[0];
}

it('lets a free user share an exported video', async () => {
  expect(await continueExportedIdea('free')).toMatchObject(['CutExport', { destination: 'share' }]);
});

it('opens Adapt for the exported video of a Pro user', async () => {
  const [screenName] = await continueExportedIdea('pro');
  expect(screenName).toBe('Adapt');
});

it('exports again when the cut changed after its export', async () => {
  const captionSettings = { style: 'boxed', bottomOffset: 640 };
  expect(await continueExportedIdea('pro', { captionSettings })).toMatchObject(['CutExport', { destination: 'adapt' }]);
});
