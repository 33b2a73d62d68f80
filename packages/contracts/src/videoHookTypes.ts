import { z } from 'zod';

export const videoHookTypeSchema = z.enum([
  'question',
  'contrarian',
  'stat',
  'story',
  'mistake',
  'list',
  'howTo',
  'resultFirst',
  'challenge',
]);
export type VideoHookType = z.infer<typeof videoHookTypeSchema>;
