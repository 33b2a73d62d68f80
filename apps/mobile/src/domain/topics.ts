import { sanitizeText } from './sanitizeText.ts';

export const MAX_TOPICS_LENGTH = 300;

/** List punctuation, a line break or the start of a hashtag. The comma in "10,000" and the sign in "C#" do not match. */
const TOPIC_SEPARATOR_PATTERN = /,(?!\d{3}\b)|[;\r\n•，、；،]|(?:^|\s)#(?=\p{L})/u;
const OUTER_PUNCTUATION_PATTERN = /^(?:[-*] |#(?=\p{L})|and )|[\s.:!?。]+$/giu;

/** The distinct topics in free text, in the order typed. Letter case does not make a topic distinct. */
export function parseTopics(text: string): string[] {
  const topicsByKey = new Map<string, string>();
  for (const segment of text.split(TOPIC_SEPARATOR_PATTERN)) {
    const topic = sanitizeText(segment).replace(OUTER_PUNCTUATION_PATTERN, '');
    const key = topic.toLowerCase();
    if (/[\p{L}\p{N}]/u.test(topic) && !topicsByKey.has(key)) topicsByKey.set(key, topic);
  }
  return [...topicsByKey.values()];
}

export function includesTopic(text: string, topic: string): boolean {
  return parseTopics(text.toLowerCase()).includes(topic.toLowerCase());
}

export function appendTopic(text: string, topic: string): string {
  const precedingText = text.replace(/[\s,;]+$/, '');
  return precedingText === '' ? topic : `${precedingText}, ${topic}`;
}

export function areTopicsValid(text: string): boolean {
  return text.length <= MAX_TOPICS_LENGTH && parseTopics(text).length > 0;
}
