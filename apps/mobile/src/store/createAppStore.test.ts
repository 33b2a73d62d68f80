import { createFakeDisk, createFakeStorage } from '../../../../dev/fakes/device/createFakeStorage.ts';
import { buildBrand, buildPostSlot } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { buildScriptedIdea } from '../../../../dev/fakes/records/buildScript.ts';
import { createAppStore } from './createAppStore.ts';

function createStoreWithIdea() {
  const disk = createFakeDisk();
  const { keyValueStorage } = createFakeStorage(disk);
  const store = createAppStore(keyValueStorage);
  store.saveRecord('ideas', buildScriptedIdea().idea);
  const [idea] = store.getState().ideas.values();
  const renameIdea = (title) => store.updateRecord('ideas', idea.id, (draft) => void (draft.title = title));
  return { disk, keyValueStorage, store, idea, renameIdea, reopenStore: () => createAppStore(keyValueStorage) };
}

it('loads a saved record after a restart', () => {
  const { idea, reopenStore } = createStoreWithIdea();
  expect(reopenStore().getState().ideas.get(idea.id)).toEqual(idea);
});

it('notifies subscribers once when it saves several records', () => {
  const { store } = createStoreWithIdea();
  const ideaCounts = [];
  store.subscribe(({ ideas }) => ideaCounts.push(ideas.size));
  store.saveRecords('ideas', [buildIdea(), buildIdea()]);
  expect(ideaCounts).toEqual([3]);
});

it('keeps the records that follow a failed deletion', () => {
  const { disk, store, idea } = createStoreWithIdea();
  const otherIdea = buildIdea();
  store.saveRecord('ideas', otherIdea);
  disk.remainingWriteCount = 1;
  expect(() => store.deleteRecords('ideas', [idea.id, otherIdea.id])).toThrow(/remainingWriteCount/);
  expect([...store.getState().ideas.keys()]).toEqual([otherIdea.id]);
});

it('still returns an unreadable entry after a write has replaced it', () => {
  const { disk, reopenStore } = createStoreWithIdea();
  disk.values.set('captureDraft', '{"version');
  reopenStore().saveValue('captureDraft', null);
  expect(reopenStore().readUnreadableEntries()).toEqual({ captureDraft: '{"version' });
});

it('writes only the key of an edited record', () => {
  const { keyValueStorage, store, idea, renameIdea } = createStoreWithIdea();
  store.saveRecord('ideas', buildIdea());
  const writeValue = jest.spyOn(keyValueStorage, 'writeValue');
  renameIdea('Renamed');
  expect(writeValue.mock.calls.map(([key]) => key)).toEqual([`ideas/${idea.id}`]);
});

describe('a brand', () => {
  const brand = buildBrand({
    weekPlans: [{ startDate: '2027-01-18', postSlots: [buildPostSlot({ utcOffsetMinutes: 60 })] }],
  });

  function createStoreWithBrand() {
    const context = createStoreWithIdea();
    context.store.saveRecord('brands', brand);
    return context;
  }

  it('loads with its week plans', () => {
    expect(createStoreWithBrand().reopenStore().getState().brands.get(brand.id)).toEqual(brand);
  });

  it.each([
    [{ name: 'Renamed' }, ['brands']],
    [{ weekPlans: [] }, ['weekPlans']],
    [{ name: 'Renamed', weekPlans: [] }, ['weekPlans', 'brands']],
  ])('stores the change %j in %j', (changes, entryNames) => {
    const { store, keyValueStorage } = createStoreWithBrand();
    const writeValue = jest.spyOn(keyValueStorage, 'writeValue');
    store.saveRecord('brands', { ...store.getState().brands.get(brand.id), ...changes });
    expect(writeValue.mock.calls.map(([key]) => key)).toEqual(entryNames.map((name) => `${name}/${brand.id}`));
  });

  it('leaves no key when it is deleted', () => {
    const { store, disk, idea } = createStoreWithBrand();
    store.deleteRecord('brands', brand.id);
    expect([...disk.values.keys()]).toEqual([`ideas/${idea.id}`]);
  });
});

it('keeps the identity of the parts that an edit leaves unchanged', () => {
  const { store, idea, renameIdea } = createStoreWithIdea();
  renameIdea('Renamed');
  expect(store.getState().ideas.get(idea.id).scripts).toBe(idea.scripts);
});

it('does not revive a deleted record on update', () => {
  const { store, idea, renameIdea, reopenStore } = createStoreWithIdea();
  store.deleteRecord('ideas', idea.id);
  renameIdea('Renamed');
  expect(reopenStore().getState().ideas.size).toBe(0);
});

it('refuses a record that violates its schema', () => {
  const { idea, renameIdea, reopenStore } = createStoreWithIdea();
  expect(() => renameIdea(null)).toThrow(/title/);
  expect(reopenStore().getState().ideas.get(idea.id)).toEqual(idea);
});

it('leaves the state unchanged when the write fails', () => {
  const { disk, store, idea, renameIdea } = createStoreWithIdea();
  disk.availableByteCount = 0;
  expect(() => renameIdea('Renamed')).toThrow(/available space/);
  expect(store.getState().ideas.get(idea.id)).toBe(idea);
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a newer format version', '{"version":99,"data":{}}'],
])('an entry with %s', (_description, text) => {
  it('is reported, and the other records load', () => {
    const { disk, idea, reopenStore } = createStoreWithIdea();
    disk.values.set('ideas/corrupt', text);
    const { ideas, unreadableKeys } = reopenStore().getState();
    expect({ ideaIds: [...ideas.keys()], unreadableKeys }).toEqual({
      ideaIds: [idea.id],
      unreadableKeys: ['ideas/corrupt'],
    });
  });

  it('is retained when its key is written again', () => {
    const { disk, reopenStore } = createStoreWithIdea();
    disk.values.set('lifetimeCounts', text);
    reopenStore().saveValue('lifetimeCounts', { ideaCount: 1, firstCutCount: 0 });
    expect(disk.values.get('unreadable/lifetimeCounts')).toBe(text);
  });
});
