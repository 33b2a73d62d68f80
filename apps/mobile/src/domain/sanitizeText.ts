/** One line of text without the control characters and lone surrogates that the API refuses. */
export function sanitizeText(text: string): string {
  return text.replace(/[\s\p{Cc}\uD800-\uDFFF]+/gu, ' ').trim();
}
