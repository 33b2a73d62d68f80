import { serializeEntry } from '../../src/store/storedEntry.ts';
import { COLLECTION_SCHEMAS, VALUE_SCHEMAS } from '../../src/store/storeSchema.ts';
import { createTestRuntime } from '../createTestRuntime.ts';
import { createFixtureDisk, STORE_FIXTURES } from './storeFixtures.ts';

describe.each(Object.entries(STORE_FIXTURES))('a store of format version %s', (_version, fixture) => {
  const state = createTestRuntime({ disk: createFixtureDisk(fixture) }).store.getState();

  it('has no unreadable entry', () => {
    expect(state.unreadableKeys).toEqual([]);
  });

  // Launch does not validate records, so this is what detects a schema change that lacks its migration.
  it.each(Object.entries(COLLECTION_SCHEMAS))('has %s that match the current schema', (name, schema) => {
    const records = [...state[name].values()];
    expect(schema.array().min(1).parse(records)).toEqual(records);
  });

  it('keeps the work of an idea', () => {
    const [idea] = state.ideas.values();
    expect(idea.scripts[0].currentVersion.beats[0].spokenText).toBe('Stop stretching before you lift.');
    expect(idea.cuts[0].clips[0].removedRanges.map(({ reason }) => reason)).toEqual(['pause', 'filler', 'pause']);
  });

  it('keeps the week plans of the active brand', () => {
    expect(state.brands.get(state.profile.activeBrandId).weekPlans).toMatchObject([{ startDate: '2027-01-18' }]);
  });
});

it('has a fixture of the current format version with an entry of every kind', () => {
  const { version } = JSON.parse(serializeEntry(null));
  const entryNames = new Set(Object.keys(STORE_FIXTURES[version]).map((key) => key.split('/')[0]));
  expect(entryNames).toEqual(new Set([...Object.keys({ ...COLLECTION_SCHEMAS, ...VALUE_SCHEMAS }), 'weekPlans']));
});
