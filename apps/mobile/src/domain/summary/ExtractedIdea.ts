/** A longer sentence is treated as speech whose punctuation is missing. */
export const MAX_SENTENCE_WORD_COUNT = 24;
export const MAX_TITLE_WORD_COUNT = 14;

/** The speaker's own words, without fillers, before formatting and shortening. */
export type ExtractedIdea = { title: string; sentences: string[] };
