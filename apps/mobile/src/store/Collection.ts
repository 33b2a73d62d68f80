/**
 * An immutable map of records by id, in insertion order. Replacing a record copies one array and shares the index,
 * whereas copying a `Map` would rehash every id in the library on each keystroke.
 */
export class Collection<Item extends { id: string }> implements ReadonlyMap<string, Item> {
  private readonly records: readonly Item[];
  private readonly indexesById: ReadonlyMap<string, number>;

  private constructor(records: readonly Item[], indexesById: ReadonlyMap<string, number>) {
    this.records = records;
    this.indexesById = indexesById;
  }

  /** The ids of `records` must be distinct. */
  static from<Item extends { id: string }>(records: readonly Item[]): Collection<Item> {
    const indexesById = new Map<string, number>();
    records.forEach(({ id }, index) => indexesById.set(id, index));
    return new Collection(records, indexesById);
  }

  /** Returns a copy in which `record` replaces the record with its id, or is last. */
  withRecord(record: Item): Collection<Item> {
    const index = this.indexesById.get(record.id);
    if (index === undefined) return this.withRecords([record]);
    const records = this.records.slice();
    records[index] = record;
    return new Collection(records, this.indexesById);
  }

  /** Equals `withRecord` for each of `records`, but builds the index once. */
  withRecords(records: readonly Item[]): Collection<Item> {
    const mergedRecords = this.records.slice();
    const indexesById = new Map(this.indexesById);
    for (const record of records) {
      const index = indexesById.get(record.id) ?? mergedRecords.length;
      mergedRecords[index] = record;
      indexesById.set(record.id, index);
    }
    return new Collection(mergedRecords, indexesById);
  }

  withoutRecords(ids: ReadonlySet<string>): Collection<Item> {
    return Collection.from(this.records.filter(({ id }) => !ids.has(id)));
  }

  get size(): number {
    return this.records.length;
  }

  get(id: string): Item | undefined {
    const index = this.indexesById.get(id);
    return index === undefined ? undefined : this.records[index];
  }

  has(id: string): boolean {
    return this.indexesById.has(id);
  }

  keys(): MapIterator<string> {
    return this.indexesById.keys();
  }

  values(): MapIterator<Item> {
    return this.records.values();
  }

  entries(): MapIterator<[string, Item]> {
    return this.records.map((record): [string, Item] => [record.id, record]).values();
  }

  [Symbol.iterator](): MapIterator<[string, Item]> {
    return this.entries();
  }

  forEach(callback: (record: Item, id: string, collection: this) => void): void {
    for (const record of this.records) callback(record, record.id, this);
  }
}
