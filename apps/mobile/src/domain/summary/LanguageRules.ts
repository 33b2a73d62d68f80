/** What summarizing needs to know about a spoken language. */
export type LanguageRules = {
  /** Words without meaning, removed wherever they occur. Global. */
  fillerPatterns: RegExp[];
  /** Words without meaning at the start or end of a sentence. */
  openerPattern: RegExp;
  closerPattern: RegExp;
  /** The start of a sentence that announces the topic, such as "video idea". It is removed. */
  leadInPattern: RegExp;
  /** A sentence about the recording or the speaker's surroundings. */
  asidePattern: RegExp;
  /** Wording that marks a claim or advice. */
  claimPattern: RegExp;
  /** The start of a title that is unclear on its own, such as "it" or "because". */
  dependentStartPattern: RegExp;
  /** A space at which unpunctuated speech probably starts a new sentence. */
  sentenceBoundaryPattern: RegExp;
  /** Positions at which a title can end, best first. Global. */
  titleBoundaryPatterns: RegExp[];
  /** In lowercase, with straight apostrophes. */
  stopWords: ReadonlySet<string>;
  numberWords: ReadonlySet<string>;
};
