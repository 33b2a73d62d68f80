import { ENGLISH_RULES } from './englishRules.ts';
import type { LanguageRules } from './LanguageRules.ts';
import {
  CLAUSE_PUNCTUATION_PATTERN,
  createBoundaryPattern,
  createFillerPattern,
  createPrefixPattern,
  createWordSet,
  NO_MATCH_PATTERN,
} from './patterns.ts';

/** They remove no word, since a filler in one language is a word in another: "um" is German and Portuguese. */
const DEFAULT_RULES: LanguageRules = {
  fillerPatterns: [],
  openerPattern: NO_MATCH_PATTERN,
  closerPattern: NO_MATCH_PATTERN,
  capitalizedWordPattern: NO_MATCH_PATTERN,
  markerPatterns: {},
  advicePattern: NO_MATCH_PATTERN,
  pastTensePattern: NO_MATCH_PATTERN,
  situationalPattern: NO_MATCH_PATTERN,
  substancePattern: NO_MATCH_PATTERN,
  personReferencePattern: NO_MATCH_PATTERN,
  digressionPattern: NO_MATCH_PATTERN,
  backgroundPattern: NO_MATCH_PATTERN,
  claimLeadInPattern: NO_MATCH_PATTERN,
  clauseSeparatorPattern: /; /g,
  genericWords: new Set(),
  asidePattern: NO_MATCH_PATTERN,
  claimPattern: NO_MATCH_PATTERN,
  dependentStartPattern: NO_MATCH_PATTERN,
  sentenceBoundaryPattern: NO_MATCH_PATTERN,
  titleBoundaryPatterns: [CLAUSE_PUNCTUATION_PATTERN],
  stopWords: new Set(),
  numberWords: new Set(),
};

/** `stopWords` is separated by spaces. The other fields are regular expression sources. */
type Vocabulary = { fillers: string; openers: string; leadIns: string; conjunctions: string; stopWords: string };

function createRules({ fillers, openers, leadIns, conjunctions, stopWords }: Vocabulary): LanguageRules {
  const conjunctionPattern = createBoundaryPattern(conjunctions);
  return {
    ...DEFAULT_RULES,
    fillerPatterns: [createFillerPattern(fillers, 'h+m+|mmm+')],
    openerPattern: createPrefixPattern(openers, 'ok(?:ay)?'),
    markerPatterns: { topic: createPrefixPattern(leadIns) },
    sentenceBoundaryPattern: conjunctionPattern,
    titleBoundaryPatterns: [CLAUSE_PUNCTUATION_PATTERN, conjunctionPattern],
    stopWords: createWordSet(stopWords),
  };
}

const RULES_BY_LANGUAGE: Partial<Record<string, LanguageRules>> = {
  en: ENGLISH_RULES,
  de: createRules({
    fillers: 'ä+h+m*|ö+h+m*|sozusagen',
    openers: 'also|na ja|naja|(?:ja|gut|genau)(?=,)',
    leadIns: 'videoidee|idee für ein video',
    conjunctions: 'aber|und dann|deshalb|jedenfalls',
    stopWords:
      'aber auch auf das dass dem den der die ein eine einen es für ich im in ist mit nicht sich sie und von zu',
  }),
  es: createRules({
    fillers: 'e+h+m*|em+|o sea',
    openers: 'pues|a ver|(?:bueno|vale|entonces|mira)(?=,| pues)',
    leadIns: 'idea para un v[ií]deo(?: sobre)?|quiero hablar (?:de|sobre)',
    conjunctions: 'pero|y luego|y entonces|así que',
    stopWords: 'a al como con de del el en es esta este la las lo los me mi no para pero por porque que se su un una y',
  }),
  fr: createRules({
    fillers: 'h?eu+h+|bah|hein',
    openers: 'alors(?! que)|du coup|bref|(?:bon|voilà|donc)(?=,| alors)',
    leadIns: 'idée de vidéo(?: sur)?|je veux parler de',
    conjunctions: 'mais|et puis|du coup|bref',
    stopWords: "à au avec c'est ce dans de des du en est et il je la le les mais ne on pas pour que qui sur un une",
  }),
  it: createRules({
    fillers: 'e+h+m*|u+h+m+',
    openers: 'allora|dunque|insomma|beh|cioè',
    leadIns: 'idea per un video(?: su)?|voglio parlare di',
    conjunctions: 'ma|però|e poi|quindi',
    stopWords: 'a che come con da del della di e è gli il in la le lo ma non per perché questo si sono un una',
  }),
  pt: createRules({
    fillers: 'hã+|ahn+|hum+|éé+|tipo assim|(?<=, )(?:né|tipo)',
    openers: 'então|enfim|(?:bom|olha|tá)(?=,)',
    leadIns: 'ideia (?:de|para um) vídeo(?: sobre)?|quero falar (?:de|sobre)',
    conjunctions: 'mas|e aí|e depois|por isso',
    stopWords: 'a as com como da de do e é em eu isso mas na não no o os para por porque que se um uma',
  }),
  ja: { ...DEFAULT_RULES, fillerPatterns: [/(?:えー+っ?と|ええと|えっと|えー+|あのー+|うーん)、?/g] },
  zh: { ...DEFAULT_RULES, fillerPatterns: [/[嗯呃]+[，、]?/g] },
};

/** `locale` is a BCP 47 tag. */
export function getLanguageRules(locale: string): LanguageRules {
  const [language = ''] = locale.toLowerCase().split('-');
  return RULES_BY_LANGUAGE[language] ?? DEFAULT_RULES;
}
