import { z } from 'zod';
import { parseChanges } from './parseChanges.ts';

const itemSchema = z.object({ text: z.string(), note: z.string().optional() });
const schema = z.object({
  items: z.array(itemSchema),
  tags: z.array(z.string()).min(1),
  range: z.object({ start: z.int(), end: z.int() }).refine(({ start, end }) => start < end),
  options: z.strictObject({ isPublic: z.boolean() }),
});
const previousValue = schema.parse({
  items: [{ text: 'first', note: 'note' }, { text: 'second' }],
  tags: ['tag'],
  range: { start: 0, end: 1 },
  options: { isPublic: true },
});
const [firstItem, secondItem] = previousValue.items;

const parseWith = (changes) => parseChanges(schema, { ...previousValue, ...changes }, previousValue);

it.each([
  ['an edited item', [firstItem, { text: 'edited' }]],
  ['an added item', [firstItem, secondItem, { text: 'third' }]],
  ['a removed optional field', [{ text: 'first' }]],
  ['an unknown field', [{ ...firstItem, unknownField: 1 }]],
])('returns what a full parse returns for %s', (_description, items) => {
  expect(parseWith({ items })).toEqual(schema.parse({ ...previousValue, items }));
});

it.each([
  ['a missing field', { items: undefined }],
  ['an undefined item', { items: [firstItem, secondItem, undefined] }],
  ["a change that fails an array's check", { tags: [] }],
  ["a change that fails an object's refinement", { range: { start: 2, end: 1 } }],
  ['an unknown field of a strict object', { options: { isPublic: true, unknownField: 1 } }],
])('refuses %s', (_description, changes) => {
  expect(() => parseWith(changes)).toThrow(z.ZodError);
});

it('reports the full path of an invalid field', () => {
  expect(() => parseWith({ items: [firstItem, { text: null }] })).toThrow(/"items",\s+1,\s+"text"/);
});

it('keeps the identity of an item that only moved', () => {
  expect(parseWith({ items: [secondItem, firstItem] }).items[0]).toBe(secondItem);
});
