/** What summarizing needs to know about a language that the memo model was not trained on. */
export type LanguageRules = {
  /** Words without meaning, with the comma after them. Global. */
  fillerPattern: RegExp;
  /** Words without meaning at the start of a sentence. */
  openerPattern: RegExp;
  /** The start of a sentence that announces the topic. */
  leadInPattern: RegExp;
  /** The space before a conjunction that starts a clause. Global. */
  conjunctionPattern: RegExp;
};

const NO_MATCH_PATTERN = /(?!)/g;
const WORD_START = String.raw`(?<![\p{L}\p{N}'’-])`;
const WORD_END = String.raw`(?![\p{L}\p{N}'’-])`;

/** They remove no word, since a filler in one language is a word in another: "um" is German and Portuguese. */
const DEFAULT_RULES: LanguageRules = {
  fillerPattern: NO_MATCH_PATTERN,
  openerPattern: NO_MATCH_PATTERN,
  leadInPattern: NO_MATCH_PATTERN,
  conjunctionPattern: NO_MATCH_PATTERN,
};

/** Each field is a regular expression source. */
type Phrases = { fillers: string; openers: string; leadIns: string; conjunctions: string };

function createRules({ fillers, openers, leadIns, conjunctions }: Phrases): LanguageRules {
  return {
    fillerPattern: new RegExp(`${WORD_START}(?:${fillers}|h+m+|mmm+)${WORD_END}(?:,|…|\\.{3})?`, 'giu'),
    openerPattern: new RegExp(`^(?:(?:${openers}|ok(?:ay)?)${WORD_END}[\\s,]*)+`, 'iu'),
    leadInPattern: new RegExp(`^(?:${leadIns})${WORD_END}[\\s,:]*`, 'iu'),
    conjunctionPattern: new RegExp(` (?=(?:${conjunctions})${WORD_END})`, 'giu'),
  };
}

const RULES_BY_LANGUAGE: Partial<Record<string, LanguageRules>> = {
  de: createRules({
    fillers: 'ä+h+m*|ö+h+m*|sozusagen',
    openers: 'also|na ja|naja|(?:ja|gut|genau)(?=,)',
    leadIns: 'videoidee|idee für ein video',
    conjunctions: 'aber|und dann|deshalb|jedenfalls',
  }),
  es: createRules({
    fillers: 'e+h+m*|emm+|o sea',
    openers: 'pues|a ver|(?:bueno|vale|entonces|mira)(?=,| pues)',
    leadIns: 'idea para un v[ií]deo(?: sobre)?|quiero hablar (?:de|sobre)',
    conjunctions: 'pero|y luego|y entonces|así que',
  }),
  fr: createRules({
    fillers: 'h?eu+h+|bah|hein',
    openers: 'alors(?! que)|du coup|bref|(?:bon|voilà|donc)(?=,| alors)',
    leadIns: 'idée de vidéo(?: sur)?|je veux parler de',
    conjunctions: 'mais|et puis|du coup|bref',
  }),
  it: createRules({
    fillers: 'e+h+m*|u+h+m+',
    openers: 'allora|dunque|insomma|beh|cioè',
    leadIns: 'idea per un video(?: su)?|voglio parlare di',
    conjunctions: 'ma|però|e poi|quindi',
  }),
  pt: createRules({
    fillers: 'hã+|ahn+|hum+|éé+|tipo assim|(?<=, )(?:né|tipo)',
    openers: 'então|enfim|(?:bom|olha|tá)(?=,)',
    leadIns: 'ideia (?:de|para um) vídeo(?: sobre)?|quero falar (?:de|sobre)',
    conjunctions: 'mas|e aí|e depois|por isso',
  }),
  ja: { ...DEFAULT_RULES, fillerPattern: /(?:えー+っ?と|ええと|えっと|えー+|あのー+|うーん)、?/g },
  zh: { ...DEFAULT_RULES, fillerPattern: /[嗯呃]+[，、]?/g },
};

/** `language` is a lowercase ISO 639 code. */
export function getLanguageRules(language: string): LanguageRules {
  return RULES_BY_LANGUAGE[language] ?? DEFAULT_RULES;
}
