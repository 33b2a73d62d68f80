import { videoHookTypeSchema, type VideoHookType } from '@creator/contracts/videoHookTypes';
import type {
  VideoHooksReply,
  VideoHooksRequest,
} from '../../../apps/server/src/adapters/generation/GenerationProvider.ts';
import { findQuantity } from './findQuantity.ts';
import { findTopic } from './findTopic.ts';

export function writeFakeVideoHooks({ summary }: VideoHooksRequest, variantIndex = 0): VideoHooksReply {
  const topic = findTopic(summary);
  const quantity = findQuantity(summary) ?? '[your number]';
  const variants: Record<VideoHookType, string[]> = {
    question: [`Why does nobody talk about ${topic}?`, `Who taught you about ${topic}?`],
    contrarian: [`Forget what you heard about ${topic}.`, `The usual advice on ${topic} is backwards.`],
    stat: [`${quantity}. Let’s talk about ${topic}.`, `${quantity} changed my mind about ${topic}.`],
    story: [`I almost ignored ${topic}.`, `I was [where you were] when I understood ${topic}.`],
    mistake: [`You’re getting ${topic} wrong.`, `Everyone makes the same mistake with ${topic}.`],
    list: [`3 things to know about ${topic}.`, `My two rules for ${topic}.`],
    howTo: [`How to get ${topic} right.`, `The simple way to handle ${topic}.`],
    resultFirst: [`This all came down to ${topic}.`, `I rethought ${topic}, and look.`],
    challenge: [`Try my take on ${topic} for one week.`, `Think you know ${topic}? Prove it.`],
  };
  return {
    videoHooks: videoHookTypeSchema.options.map((type) => ({
      type,
      text: variants[type][variantIndex % variants[type].length] ?? '',
    })),
    title: `My take on ${topic}`,
  };
}
