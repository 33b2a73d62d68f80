/** What the first words of a sentence say about it, strongest first: "video idea", "so yeah", "I noticed", "ugh", "and". */
export const SENTENCE_MARKERS = ['topic', 'conclusion', 'thought', 'interjection', 'continuation'] as const;
export type SentenceMarker = (typeof SENTENCE_MARKERS)[number];

/** What summarizing needs to know about a spoken language. */
export type LanguageRules = {
  /** Words without meaning, removed wherever they occur. Global. */
  fillerPatterns: RegExp[];
  /** Words without meaning at the start or end of a sentence. */
  openerPattern: RegExp;
  closerPattern: RegExp;
  /** A word that is always capitalized, such as "I". Global. */
  capitalizedWordPattern: RegExp;
  /** The start of a sentence that gives it a marker. It is removed. */
  markerPatterns: Partial<Record<SentenceMarker, RegExp>>;
  /** A sentence about the recording or the speaker's surroundings. */
  asidePattern: RegExp;
  /** Wording that is typical of a digression, such as an errand. The sentence stays if it relates to the rest. */
  digressionPattern: RegExp;
  /** The grammar of a remark about the moment of speaking. It is weaker evidence than `digressionPattern`. */
  situationalPattern: RegExp;
  /** Wording that overrides `situationalPattern`: a quantity, a reason, a comparison, or an address to the viewer. */
  substancePattern: RegExp;
  /** Wording of a sentence that supports the point without stating it, such as a filming note. */
  backgroundPattern: RegExp;
  /** The start of a sentence that a title omits, such as "it turns out that". */
  claimLeadInPattern: RegExp;
  /** The words between two clauses, each of which can be a title. Global. */
  clauseSeparatorPattern: RegExp;
  /** Wording that marks a claim or advice. */
  claimPattern: RegExp;
  /** The start of a clause that tells the viewer what to do. */
  advicePattern: RegExp;
  /** The start of a clause that reports an event. */
  pastTensePattern: RegExp;
  /** The start of a title that is unclear on its own, such as "it" or "because". */
  dependentStartPattern: RegExp;
  /** The start of a sentence about someone whom the previous one named, such as "she". */
  personReferencePattern: RegExp;
  /** A space at which unpunctuated speech probably starts a new sentence. */
  sentenceBoundaryPattern: RegExp;
  /** Positions at which a title can end, best first. Global. */
  titleBoundaryPatterns: RegExp[];
  /** In lowercase, with straight apostrophes. */
  stopWords: ReadonlySet<string>;
  genericWords: ReadonlySet<string>;
  numberWords: ReadonlySet<string>;
};
