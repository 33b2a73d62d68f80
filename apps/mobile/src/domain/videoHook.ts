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

export type VideoHookDecision = Exclude<VideoHook['state'], 'new'>;
export type VideoHookReference = { ideaId: string; videoHookId: string };

/** The video hooks of the newest generation, in display order. */
export function getLatestDeck(videoHooks: readonly VideoHook[]): VideoHook[] {
  const deckId = videoHooks.at(-1)?.deckId;
  return videoHooks.filter((videoHook) => videoHook.deckId === deckId);
}
