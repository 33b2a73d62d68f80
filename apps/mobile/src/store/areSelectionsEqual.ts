import { shallow } from 'zustand/vanilla/shallow';
import { Collection } from './Collection.ts';

/** Shallow equality. Arrays and collections can hold the whole library, and `shallow` would copy both into maps. */
export function areSelectionsEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (left instanceof Collection) return false;
  if (Array.isArray(left) && Array.isArray(right))
    return left.length === right.length && left.every((item, index) => Object.is(item, right[index]));
  return shallow(left, right);
}
