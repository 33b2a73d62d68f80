import { Collection } from './Collection.ts';

const [first, second, third] = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const editedFirst = { id: 'first', isEdited: true };

describe.each([
  ['replacing a record', (collection) => collection.withRecord(editedFirst), [editedFirst, second]],
  ['adding a record', (collection) => collection.withRecord(third), [first, second, third]],
  ['saving several', (collection) => collection.withRecords([third, editedFirst]), [editedFirst, second, third]],
  ['deleting a record', (collection) => collection.withoutRecords(new Set(['first'])), [second]],
])('%s', (_description, changeCollection, expectedRecords) => {
  const expectedMap = new Map(expectedRecords.map((record) => [record.id, record]));

  it('gives the entries of a Map, in its order', () => {
    expect([...changeCollection(Collection.from([first, second]))]).toEqual([...expectedMap]);
  });

  it('finds each record by its id', () => {
    const collection = changeCollection(Collection.from([first, second]));
    const ids = ['first', 'second', 'third'];
    expect(ids.map((id) => collection.get(id))).toEqual(ids.map((id) => expectedMap.get(id)));
  });

  it('leaves the original unchanged', () => {
    const collection = Collection.from([first, second]);
    changeCollection(collection);
    expect([...collection.keys()].map((id) => collection.get(id))).toEqual([first, second]);
  });
});
