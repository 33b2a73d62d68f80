import type { BeatText } from '@creator/contracts/scripts';

/** One line of text without the control characters and lone surrogates that the API refuses. */
export function sanitizeText(text: string): string {
  return text.replace(/[\s\p{Cc}\uD800-\uDFFF]+/gu, ' ').trim();
}

export function sanitizeBeatText({ cueText, spokenText, overlayText }: BeatText): BeatText {
  return {
    cueText: sanitizeText(cueText),
    spokenText: sanitizeText(spokenText),
    overlayText: sanitizeText(overlayText),
  };
}
