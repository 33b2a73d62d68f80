/** Names by BCP 47 tag, in display order. Which of them an iPhone can transcribe depends on its model and iOS version. */
export const SPEECH_LANGUAGES: Record<string, string> = {
  'en-US': 'English (US)',
  'en-GB': 'English (UK)',
  'en-AU': 'English (Australia)',
  'en-CA': 'English (Canada)',
  'en-IN': 'English (India)',
  'ar-SA': 'Arabic',
  'zh-CN': 'Chinese (Simplified)',
  'zh-TW': 'Chinese (Traditional)',
  'nl-NL': 'Dutch',
  'fr-CA': 'French (Canada)',
  'fr-FR': 'French (France)',
  'de-DE': 'German',
  'hi-IN': 'Hindi',
  'it-IT': 'Italian',
  'ja-JP': 'Japanese',
  'ko-KR': 'Korean',
  'pt-BR': 'Portuguese (Brazil)',
  'ru-RU': 'Russian',
  'es-MX': 'Spanish (Mexico)',
  'es-ES': 'Spanish (Spain)',
  'es-US': 'Spanish (US)',
  'sv-SE': 'Swedish',
  'tr-TR': 'Turkish',
};

/** Null follows the phone's language. An unlisted region, as in `en-DE`, gives the name of the language alone. */
export function getSpeechLanguageName(locale: string | null): string {
  if (locale === null) return 'Automatic';
  const languagePrefix = `${locale.replace(/-.*/, '')}-`;
  const relatedName = Object.entries(SPEECH_LANGUAGES).find(([tag]) => tag.startsWith(languagePrefix))?.[1];
  return SPEECH_LANGUAGES[locale] ?? relatedName?.replace(/ \(.*\)/, '') ?? locale;
}
