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

/** Null follows the phone's language. */
export function getSpeechLanguageName(locale: string | null): string {
  return locale === null ? 'Automatic' : (SPEECH_LANGUAGES[locale] ?? locale);
}
