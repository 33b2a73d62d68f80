/** Both patterns match normalized words, and `correctionPattern` a list of them joined by spaces. */
export type Vocabulary = {
  /** Hesitation sounds only. Words that can carry meaning, such as "like" and "so", are never fillers. */
  fillerPattern: RegExp;
  /** What a speaker says on noticing a mistake. */
  correctionPattern: RegExp;
};

const UNIVERSAL_FILLERS = 'uh+m*|umm+|hmm+';
const UNIVERSAL_CORRECTIONS = 'sorry|oops';

const PATTERNS_BY_LANGUAGE: Record<string, { fillers: string; corrections: string }> = {
  en: {
    fillers: 'um|er|erm+|hm',
    corrections:
      'whoops|ugh|no wait|wait no|^(no|wait|again)$|hold on|hang on|scratch that|start over|one more time|(try|start)( that| this| it)? again|let me redo',
  },
  de: { fillers: 'äh+m*|öh+m*|ehm+|hm', corrections: 'entschuldigung|nochmal|noch mal|nein warte|quatsch' },
  es: { fillers: 'eh+m*|em+', corrections: 'perdón|no espera|otra vez' },
  fr: { fillers: 'h?euh+|heu|hum', corrections: 'pardon|non attends|je recommence' },
  it: { fillers: 'ehm+|ehh+', corrections: 'scusa|scusate|no aspetta|da capo' },
  nl: { fillers: 'eu?h+m*', corrections: 'nee wacht|opnieuw' },
  pt: { fillers: 'ahn+|hã+|hum|éé+', corrections: 'desculpa|não espera|de novo' },
  ja: { fillers: 'えー+と?|えっと|ええと|あのー+', corrections: 'すみません|ごめん|もう一回' },
  zh: { fillers: '呃+|嗯+', corrections: '不对|抱歉|重来' },
};

/** An unlisted language gets only what is safe everywhere: "um" is a word in German and Portuguese. */
export function getVocabulary(locale: string): Vocabulary {
  const [language = ''] = locale.trim().toLowerCase().split(/[-_]/);
  const { fillers = UNIVERSAL_FILLERS, corrections = UNIVERSAL_CORRECTIONS } = PATTERNS_BY_LANGUAGE[language] ?? {};
  return {
    fillerPattern: new RegExp(`^(${UNIVERSAL_FILLERS}|${fillers})$`),
    correctionPattern: new RegExp(`(^| )(${UNIVERSAL_CORRECTIONS}|${corrections})( |$)`),
  };
}
