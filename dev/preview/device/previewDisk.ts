import * as fileDatabase from 'idb-keyval';
import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';
import { createFakeDisk, type FakeDisk } from '../../fakes/device/createFakeStorage.ts';

/** Calls `onChange` after each write, with `undefined` for a deletion. */
class ObservedMap<Key, Value> extends Map<Key, Value> {
  readonly #onChange: (key: Key, value: Value | undefined) => void;

  constructor(entries: [Key, Value][], onChange: (key: Key, value: Value | undefined) => void) {
    super();
    this.#onChange = onChange;
    for (const [key, value] of entries) super.set(key, value);
  }

  override set(key: Key, value: Value): this {
    super.set(key, value);
    this.#onChange(key, value);
    return this;
  }

  override delete(key: Key): boolean {
    const wasPresent = super.delete(key);
    this.#onChange(key, undefined);
    return wasPresent;
  }
}

function loadLocalStorageMap(keyPrefix: string): Map<string, string> {
  const entries = Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, value]): [string, string] => [key.slice(keyPrefix.length), value]);
  return new ObservedMap(entries, (key, value) => {
    if (value === undefined) localStorage.removeItem(keyPrefix + key);
    else localStorage.setItem(keyPrefix + key, value);
  });
}

/** A fake disk that survives a reload. The URI of an existing file is an object URL, which media elements can load. */
export async function loadPreviewDisk(): Promise<FakeDisk> {
  const objectUrls = new Map<FilePath, string>();
  const files = new ObservedMap(await fileDatabase.entries<FilePath, Uint8Array>(), (path, bytes) => {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
    // Like iOS, the preview may lose the cache directory: it does so at every reload.
    if (path.startsWith('documents/')) void (bytes ? fileDatabase.set(path, bytes) : fileDatabase.del(path));
  });

  function getUriPrefix(path: FilePath): string {
    const bytes = files.get(path);
    if (!bytes) return 'data:,';
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  return {
    ...createFakeDisk(),
    values: loadLocalStorageMap('values:'),
    secrets: loadLocalStorageMap('secrets:'),
    files,
    getUriPrefix,
  };
}

/** Each erased phone gets a new Apple account, and so a new user on the server. */
export function getAppleUserId(): string {
  const appleUserId = localStorage.getItem('appleUserId') ?? crypto.randomUUID();
  localStorage.setItem('appleUserId', appleUserId);
  return appleUserId;
}

export async function erasePreviewDisk(): Promise<void> {
  await fileDatabase.clear();
  localStorage.clear();
}
