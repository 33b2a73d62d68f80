import type { Brand } from './brand.ts';
import { formatCount } from './formatCount.ts';
import { sanitizeTranscript } from './ideaText.ts';
import { sanitizeText } from './sanitizeText.ts';
import { areTopicsValid } from './topics.ts';

export const MAX_BRAND_COUNT = 5;
export const MAX_VOICE_SAMPLE_COUNT = 5;
const MAX_NAME_LENGTH = 40;
const MAX_VOICE_SAMPLE_LENGTH = 2000;

/** The fields of a brand that the user edits. */
export type BrandDetails = Pick<Brand, 'name' | 'niche' | 'topics' | 'voiceSamples' | 'captionSettings'>;

function findLengthProblem(text: string, maxLength: number): string | null {
  const excessLength = text.length - maxLength;
  return excessLength > 0 ? `That’s ${formatCount(excessLength, 'character')} too long.` : null;
}

/** Why `name` cannot be saved, in the user's words. Letter case and spacing do not make a different name. */
export function findBrandNameProblem(name: string, otherNames: readonly string[]): string | null {
  const sanitizedName = sanitizeText(name);
  if (sanitizedName === '') return 'Give this brand a name.';
  if (otherNames.some((otherName) => otherName.toLowerCase() === sanitizedName.toLowerCase()))
    return 'You already have a brand with this name.';
  return findLengthProblem(sanitizedName, MAX_NAME_LENGTH);
}

export function findVoiceSampleProblem(voiceSample: string): string | null {
  return findLengthProblem(sanitizeTranscript(voiceSample), MAX_VOICE_SAMPLE_LENGTH);
}

/** The first reason that `details` cannot be saved, in the user's words. */
export function findBrandProblem(
  { name, topics, voiceSamples }: BrandDetails,
  otherNames: readonly string[],
): string | null {
  const nameProblem = findBrandNameProblem(name, otherNames);
  if (nameProblem !== null) return nameProblem;
  if (!areTopicsValid(topics)) return 'List a few topics, so we can plan this brand’s week.';
  return voiceSamples.some(findVoiceSampleProblem) ? 'One voice sample is too long.' : null;
}

export function sanitizeBrandDetails({
  name,
  niche,
  topics,
  voiceSamples,
  captionSettings,
}: BrandDetails): BrandDetails {
  return {
    name: sanitizeText(name),
    niche,
    topics,
    voiceSamples: voiceSamples.map(sanitizeTranscript).filter((voiceSample) => voiceSample !== ''),
    captionSettings,
  };
}
