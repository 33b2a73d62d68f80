import { createTextSchema } from '@creator/contracts/primitives';
import { reviewDecisionSchema } from '@creator/contracts/reviewApi';
import { z } from 'zod';

export const MAX_COMMENT_LENGTH = 2000;
export const MAX_AUTHOR_NAME_LENGTH = 80;

const authorNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .pipe(createTextSchema(MAX_AUTHOR_NAME_LENGTH).min(1));

export const commentInputSchema = z.strictObject({
  idempotencyKey: z.string().regex(/^[\w-]{16,64}$/),
  authorName: authorNameSchema,
  text: z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .pipe(createTextSchema(MAX_COMMENT_LENGTH).min(1)),
  outputMs: z.int().nonnegative(),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const decisionInputSchema = z.strictObject({
  status: reviewDecisionSchema.shape.status,
  authorName: authorNameSchema,
});
export type DecisionInput = z.infer<typeof decisionInputSchema>;
