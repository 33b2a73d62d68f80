import { z } from 'zod';

/** Relative to the app's container. `documents/` is in the user's backup; iOS may purge `cache/`. */
export const filePathSchema = z.templateLiteral([z.enum(['documents', 'cache']), '/', z.string()]);
export type FilePath = z.infer<typeof filePathSchema>;

export const IDEAS_DIRECTORY = 'documents/ideas';
const IDEAS_CACHE_DIRECTORY = 'cache/ideas';
/** Holds a memo while it is being recorded. expo-audio chooses the directory's name. */
export const RECORDINGS_DIRECTORY = 'documents/ExpoAudio';
export const MEDIA_DIRECTORIES = [IDEAS_DIRECTORY, IDEAS_CACHE_DIRECTORY, RECORDINGS_DIRECTORY] as const;

/** Holds every file of an idea that cannot be regenerated: its memo, takes, word timings and exports. */
export function getIdeaDirectory(ideaId: string): FilePath {
  return `${IDEAS_DIRECTORY}/${ideaId}`;
}

export function getIdeaCacheDirectory(ideaId: string): FilePath {
  return `${IDEAS_CACHE_DIRECTORY}/${ideaId}`;
}
