import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';

export const videoHookSchema = z.object({
  id: z.uuid(),
  /** The id of the generation request that made it. The nine video hooks of a deck share it. */
  deckId: z.uuid(),
  type: videoHookTypeSchema,
  text: z.string(),
  state: z.enum(['new', 'kept', 'skipped']),
});
export type VideoHook = z.infer<typeof videoHookSchema>;
