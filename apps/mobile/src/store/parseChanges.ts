import { z } from 'zod';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Whether an object is valid exactly when each of its fields is. */
function isPlainObjectSchema(schema: z.ZodType): schema is z.ZodObject<Record<string, z.ZodType>> {
  return schema instanceof z.ZodObject && !schema.def.checks?.length && !schema.def.catchall;
}

/** Whether an array is valid exactly when each of its items is. */
function isPlainArraySchema(schema: z.ZodType): schema is z.ZodArray<z.ZodType> {
  return schema instanceof z.ZodArray && !schema.def.checks?.length;
}

function parseChangedValue(schema: z.ZodType, value: unknown, previousValue: unknown): unknown {
  if (isObject(value) && isObject(previousValue) && isPlainObjectSchema(schema)) {
    const output = { ...previousValue };
    const { shape } = schema;
    for (const key in shape) {
      const fieldSchema = shape[key];
      if (fieldSchema && value[key] !== previousValue[key])
        output[key] = parseChangedValue(fieldSchema, value[key], previousValue[key]);
    }
    return output;
  }
  if (Array.isArray(value) && Array.isArray(previousValue) && isPlainArraySchema(schema)) {
    return value.map((item: unknown, index) =>
      previousValue.includes(item) ? item : parseChangedValue(schema.element, item, previousValue[index]),
    );
  }
  return schema.parse(value);
}

/**
 * Equals `schema.parse(value)`, but the parts that `value` shares with `previousValue` are not validated again and
 * keep their identity. `previousValue` must be an unmodified output of `schema`.
 */
export function parseChanges<Value>(schema: z.ZodType<Value>, value: Value, previousValue: Value | undefined): Value {
  try {
    return parseChangedValue(schema, value, previousValue) as Value;
  } catch {
    // Throws an error that has the full path of the invalid field.
    return schema.parse(value);
  }
}
