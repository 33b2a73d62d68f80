import { buildBrand } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { buildScript, buildScriptVersion } from '../../../../dev/fakes/records/buildScript.ts';
import { suggestScriptSettings } from './suggestScriptSettings.ts';

it('repeats the settings of the newest script', () => {
  const currentVersion = buildScriptVersion({ createdAt: '2027-03-01T00:00:00.000Z', tone: 'hype', lengthSeconds: 90 });
  const idea = buildIdea({ scripts: [buildScript(), buildScript({ currentVersion }), buildScript()] });
  expect(suggestScriptSettings(buildBrand(), [idea], idea.id)).toEqual({ tone: 'hype', lengthSeconds: 90 });
});

it('takes the length from the post slot of the idea', () => {
  const idea = buildIdea();
  const brand = buildBrand({ weekPlans: [{ postSlots: [{ ideaId: idea.id, lengthSeconds: 15 }] }] });
  expect(suggestScriptSettings(brand, [idea], idea.id).lengthSeconds).toBe(15);
});
