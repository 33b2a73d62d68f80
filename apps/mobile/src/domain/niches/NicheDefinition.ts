import type { ScriptLengthSeconds } from '@creator/contracts/scripts';
import type { VideoHookType } from '@creator/contracts/videoHookTypes';

/** A kind of video that a week plan suggests. */
export type ContentType = {
  /** Unique within its niche. */
  title: string;
  videoHookType: VideoHookType;
  lengthSeconds: ScriptLengthSeconds;
  /** Follows a topic and a colon in a slot's prompt, so the prompt is grammatical for any topic that a user types. */
  question: string;
};

/** The order and the content types are editorial choices. They are not measured from published videos. */
export type NicheDefinition = {
  label: string;
  /** All nine types, best fit first. */
  defaultVideoHookTypeOrder: readonly VideoHookType[];
  topicSuggestions: readonly string[];
  contentTypes: readonly ContentType[];
};
