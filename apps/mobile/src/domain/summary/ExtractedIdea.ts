/** A longer sentence is treated as speech whose punctuation is missing. */
export const MAX_SENTENCE_WORD_COUNT = 24;

/** A title, and the speaker's sentences without fillers, before formatting and shortening. */
export type ExtractedIdea = { title: string; sentences: string[] };
