import { createFakeDisk } from '../../../../dev/fakes/device/createFakeStorage.ts';
import version1 from './fixtures/store-version-1.json';

/** The stored text of each key, with an entry of every kind, by format version. Add one with each migration; edit none. */
export const STORE_FIXTURES = { 1: version1 };

export function createFixtureDisk(fixture = Object.values(STORE_FIXTURES).at(-1)) {
  return { ...createFakeDisk(), values: new Map(Object.entries(fixture)) };
}
