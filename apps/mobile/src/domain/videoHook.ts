import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';

/** Of a brand's posts that open with one video hook type. `medianViewCount` is null without any. */
const videoHookTypeResultsSchema = z.object({
  medianViewCount: z.number().nonnegative().nullable(),
  postCount: z.int().nonnegative(),
});
export type VideoHookTypeResults = z.infer<typeof videoHookTypeResultsSchema>;

export const videoHookSchema = z.object({
  id: z.uuid(),
  /** The id of the generation request that made it. The nine video hooks of a deck share it. */
  deckId: z.uuid(),
  type: videoHookTypeSchema,
  text: z.string(),
  state: z.enum(['new', 'kept', 'skipped']),
  /** The results that ordered its deck, as they were then. Absent when views had no part in the order. */
  typeResults: videoHookTypeResultsSchema.optional(),
});
export type VideoHook = z.infer<typeof videoHookSchema>;

export type VideoHookDecision = Exclude<VideoHook['state'], 'new'>;
export type VideoHookReference = { ideaId: string; videoHookId: string };

/** The video hooks of the newest generation, in display order. */
export function getLatestDeck(videoHooks: readonly VideoHook[]): VideoHook[] {
  const deckId = videoHooks.at(-1)?.deckId;
  return videoHooks.filter((videoHook) => videoHook.deckId === deckId);
}
