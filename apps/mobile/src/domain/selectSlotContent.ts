import type { Niche } from '@creator/contracts/niches';
import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ContentType } from './niches/NicheDefinition.ts';
import { NICHE_LIBRARY } from './niches/nicheLibrary.ts';
import { parseTopics } from './topics.ts';
import type { PostSlot } from './weekPlan.ts';

export type ContentPreferences = {
  niche: Niche;
  /** Free text. Without a topic in it, the niche's suggestions are used. */
  topics: string;
  /** All nine types, best first. */
  rankedVideoHookTypes: readonly VideoHookType[];
  /** The type that the creator's results rank first. A week that lacks it takes it next. */
  leadingVideoHookType?: VideoHookType | null;
};

/** The slots of earlier weeks, and those that the week being planned already has. Both are earliest first. */
type SlotHistory = { earlierSlots: readonly PostSlot[]; weekSlots: readonly PostSlot[] };

type SlotContent = Pick<PostSlot, 'contentType' | 'videoHookType' | 'lengthSeconds' | 'prompt'>;

/** The content of a week's next slot. The same arguments always give the same result. */
export function selectSlotContent(preferences: ContentPreferences, history: SlotHistory): SlotContent {
  const { title, videoHookType, lengthSeconds, question } = selectContentType(preferences, history);
  const userTopics = parseTopics(preferences.topics);
  const topics = userTopics.length > 0 ? userTopics : NICHE_LIBRARY[preferences.niche].topicSuggestions;
  const slots = [...history.earlierSlots, ...history.weekSlots];

  // Topics rotate from slot to slot, and a question does not repeat a topic before it has had all the others.
  const startIndex = slots.length % topics.length;
  const prompts = [...topics.slice(startIndex), ...topics.slice(0, startIndex)].map(
    (topic) => `${capitalizeTopic(topic)}: ${question}`,
  );
  const prompt = findMaximum(prompts, (candidate) => -slots.findLastIndex((slot) => slot.prompt === candidate));
  return { contentType: title, videoHookType, lengthSeconds, prompt };
}

/**
 * Among the video hook types that the week has used least, takes the content type that has been unused
 * for longest. Rank weights that interval, so the best type recurs about twice as often as the worst.
 */
function selectContentType(
  { niche, rankedVideoHookTypes, leadingVideoHookType = null }: ContentPreferences,
  { earlierSlots, weekSlots }: SlotHistory,
): ContentType {
  const { contentTypes } = NICHE_LIBRARY[niche];
  const slots = [...earlierSlots, ...weekSlots];
  const countWeekUses = (type: VideoHookType): number => weekSlots.filter((slot) => slot.videoHookType === type).length;
  const minimumUseCount = Math.min(...rankedVideoHookTypes.map(countWeekUses));
  const isLeadingTypeMissing = leadingVideoHookType !== null && countWeekUses(leadingVideoHookType) === 0;
  const candidates = contentTypes.filter(({ videoHookType }) =>
    isLeadingTypeMissing ? videoHookType === leadingVideoHookType : countWeekUses(videoHookType) === minimumUseCount,
  );

  return findMaximum(candidates, ({ title, videoHookType }) => {
    const lastUseIndex = slots.findLastIndex((slot) => slot.contentType === title);
    const unusedSlotCount = lastUseIndex === -1 ? slots.length + contentTypes.length : slots.length - lastUseIndex;
    const rankWeight = 2 - rankedVideoHookTypes.indexOf(videoHookType) / (rankedVideoHookTypes.length - 1);
    return unusedSlotCount * rankWeight;
  });
}

/** `items` must not be empty. A tie goes to the earlier item. */
function findMaximum<Item>(items: readonly Item[], calculateScore: (item: Item) => number): Item {
  return items.reduce((bestItem, item) => (calculateScore(item) > calculateScore(bestItem) ? item : bestItem));
}

/** Leaves a first word that has its own capitals, such as "iPhone", as it is. */
function capitalizeTopic(topic: string): string {
  return topic.replace(/^\p{Ll}(?!\S*\p{Lu})/u, (letter) => letter.toUpperCase());
}
