import type { GenerationContext } from '@creator/contracts/generationApi';
import type { Idea } from '../../domain/idea.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import { isEnglishLocale, summarizeVoice } from '../../domain/summarizeVoice.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Longer than the server's two model calls of 30 seconds each. */
export const GENERATION_TIMEOUT_MS = 70_000;

/** A Unicode or private-use extension of a BCP 47 tag, such as `-u-ca-gregory`. */
const LOCALE_EXTENSION_PATTERN = /-[a-z]-.*$/i;

/** The fields that every generation request has. It contains no text of the creator except `idea.summary`. */
export function buildGenerationContext(
  { store }: Pick<AppRuntime, 'store'>,
  idea: Idea,
  idempotencyKey: string,
): GenerationContext {
  const { brands, ideas } = store.getState();
  const brand = brands.get(idea.brandId);
  if (!brand) throw new Error(`idea.brandId (${idea.brandId}) is not a stored brand`);
  const voiceSummary = summarizeVoice(brand, [...ideas.values()]);
  return {
    idempotencyKey,
    summary: sanitizeText(idea.summary),
    niche: brand.niche,
    language: idea.locale.replaceAll('_', '-').replace(LOCALE_EXTENSION_PATTERN, ''),
    // The speaking style is measured on English text, so it does not describe another language.
    voiceSummary: isEnglishLocale(idea.locale) ? voiceSummary : { ...voiceSummary, speakingStyle: null },
  };
}
