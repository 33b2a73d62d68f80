import { z } from 'zod';
import { toneSchema } from './scripts.ts';
import { videoHookTypeSchema } from './videoHookTypes.ts';

/** A fixed list, so that the summary cannot carry the creator's own sentences. */
export const discourseMarkerSchema = z.enum([
  'actually',
  'honestly',
  'basically',
  'literally',
  'seriously',
  'obviously',
  'look',
  'listen',
  'okay so',
  'you know',
  'i mean',
  'the thing is',
  'trust me',
  'real talk',
  'to be fair',
  'by the way',
  'you guys',
  'anyway',
]);
export type DiscourseMarker = z.infer<typeof discourseMarkerSchema>;

const ratioSchema = z.number().min(0).max(1);

export const speakingStyleSchema = z.strictObject({
  wordsPerSentence: z.number().min(1).max(100),
  /** Contractions, as a share of the phrases that could be contracted. */
  contractionRatio: ratioSchema,
  /** Questions, as a share of sentences. */
  questionRatio: ratioSchema,
  /** "I" words, as a share of "I" and "you" words. */
  firstPersonRatio: ratioSchema,
  discourseMarkers: z.array(discourseMarkerSchema).max(5),
});
export type SpeakingStyle = z.infer<typeof speakingStyleSchema>;

/** Everything that the server learns about a creator's voice: numbers and enum values only. */
export const voiceSummarySchema = z.strictObject({
  keepRates: z.partialRecord(videoHookTypeSchema, ratioSchema),
  editCounts: z.partialRecord(toneSchema, z.int().min(0).max(50)),
  /** Null until there is enough text to measure. */
  speakingStyle: speakingStyleSchema.nullable(),
});
export type VoiceSummary = z.infer<typeof voiceSummarySchema>;
