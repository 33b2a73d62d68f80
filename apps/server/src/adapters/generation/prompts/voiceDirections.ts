// A model follows "use short sentences" better than a ratio, so each measurement becomes a direction.
import type { Tone } from '@creator/contracts/scripts';
import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { SpeakingStyle, VoiceSummary } from '@creator/contracts/voiceSummary';

const HIGH_RATIO = 0.65;
const LOW_RATIO = 0.35;
const SHORT_SENTENCE_WORD_COUNT = 9;
const LONG_SENTENCE_WORD_COUNT = 17;
const HIGH_QUESTION_RATIO = 0.15;
const LOW_QUESTION_RATIO = 0.03;
const FREQUENT_EDIT_COUNT = 3;

function describeSentenceLength({ wordsPerSentence }: SpeakingStyle): string {
  const wordCount = Math.round(wordsPerSentence);
  if (wordCount <= SHORT_SENTENCE_WORD_COUNT)
    return `Use short sentences, around ${wordCount} words. Fragments are fine.`;
  if (wordCount >= LONG_SENTENCE_WORD_COUNT)
    return 'Let sentences run to about 20 words, joined with "and", "so" and "because". Avoid clipped fragments.';
  return `Use sentences of around ${wordCount} words, with a short one for emphasis.`;
}

function describeContractions({ contractionRatio }: SpeakingStyle): string | null {
  if (contractionRatio >= HIGH_RATIO) return 'Always use contractions: "don’t", "it’s", "you’re".';
  return contractionRatio <= LOW_RATIO ? 'Prefer full forms to contractions: "do not", "it is".' : null;
}

function describeQuestions({ questionRatio }: SpeakingStyle): string | null {
  if (questionRatio >= HIGH_QUESTION_RATIO) return 'Move the argument on with questions to the viewer.';
  return questionRatio <= LOW_QUESTION_RATIO
    ? 'Make statements. Ask a question only where the task calls for one.'
    : null;
}

function describePerspective({ firstPersonRatio }: SpeakingStyle): string | null {
  if (firstPersonRatio >= HIGH_RATIO) return 'Speak from experience: prefer "I do this" to "you should".';
  return firstPersonRatio <= LOW_RATIO ? 'Address the viewer as "you", and keep "I" rare.' : null;
}

function describeDiscourseMarkers({ discourseMarkers }: SpeakingStyle): string | null {
  if (discourseMarkers.length === 0) return null;
  const markerList = discourseMarkers.map((marker) => `"${marker}"`).join(', ');
  return `They habitually say ${markerList}. Use one or two in the whole reply, where they come naturally.`;
}

export function listSpeakingDirections(speakingStyle: SpeakingStyle | null): string[] {
  if (!speakingStyle) return ['Match the register and vocabulary of the idea, which is in the creator’s own words.'];
  return [
    'These directions were measured from the creator’s own speech. They hold in every tone.',
    describeSentenceLength(speakingStyle),
    describeContractions(speakingStyle),
    describeQuestions(speakingStyle),
    describePerspective(speakingStyle),
    describeDiscourseMarkers(speakingStyle),
  ].filter((direction) => direction !== null);
}

export function listKeepRateDirections({ keepRates }: VoiceSummary, type: VideoHookType): string[] {
  const keepRate = keepRates[type];
  if (keepRate === undefined) return [];
  if (keepRate >= HIGH_RATIO)
    return [`The creator usually keeps ${type} hooks: give this one the idea’s strongest detail.`];
  if (keepRate <= LOW_RATIO)
    return [`The creator usually skips ${type} hooks: drop the usual formula, and make this one understated.`];
  return [];
}

export function listEditDirections({ editCounts }: VoiceSummary, tone: Tone): string[] {
  if ((editCounts[tone] ?? 0) < FREQUENT_EDIT_COUNT) return [];
  return ['The creator often rewrites scripts in this tone. Apply it lightly, and stay close to the idea’s wording.'];
}
