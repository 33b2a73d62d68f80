import type { FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Validates a response, and omits the fields that its schema lacks. The type provider's own serializer encodes instead
 * of parsing, which zod cannot compile.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  const compiledSchema = z.compile(schema);
  return (body) => {
    const result = compiledSchema.safeParse(body);
    if (!result.success) throw new ResponseSerializationError(method, url, { cause: result.error });
    return JSON.stringify(result.data);
  };
};
