import { z } from 'zod';

/** Relative to the app's container. `documents/` is in the user's backup; iOS may purge `cache/`. */
export const filePathSchema = z.templateLiteral([z.enum(['documents', 'cache']), '/', z.string()]);
export type FilePath = z.infer<typeof filePathSchema>;

/** Holds every file of an idea that cannot be regenerated: its memo, takes, word timings and exports. */
export function getIdeaDirectory(ideaId: string): FilePath {
  return `documents/ideas/${ideaId}`;
}

export function getIdeaCacheDirectory(ideaId: string): FilePath {
  return `cache/ideas/${ideaId}`;
}
