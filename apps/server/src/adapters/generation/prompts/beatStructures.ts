import type { ScriptLengthSeconds } from '@creator/contracts/scripts';
import type { VideoHookType } from '@creator/contracts/videoHookTypes';

/** Each structure's word counts total its target. A model meets several small budgets more exactly than one large one. */
export const BEAT_STRUCTURES: Record<ScriptLengthSeconds, { purpose: string; wordCount: number }[]> = {
  15: [
    { purpose: 'The hook', wordCount: 9 },
    { purpose: 'The one point, with its most concrete detail and no background', wordCount: 20 },
    { purpose: 'The payoff, which also reads well when the video loops', wordCount: 9 },
  ],
  30: [
    { purpose: 'The hook', wordCount: 9 },
    { purpose: 'The problem, as the viewer experiences it', wordCount: 16 },
    { purpose: 'The turn: what to do or see differently', wordCount: 22 },
    { purpose: 'The proof or example', wordCount: 18 },
    { purpose: 'The payoff', wordCount: 10 },
  ],
  60: [
    { purpose: 'The hook', wordCount: 9 },
    { purpose: 'What is at stake for the viewer', wordCount: 22 },
    { purpose: 'The usual approach, and why it fails', wordCount: 26 },
    { purpose: 'A new question or surprise that earns the second half', wordCount: 13 },
    { purpose: 'The answer, concrete enough to act on or picture', wordCount: 34 },
    { purpose: 'The proof or example', wordCount: 30 },
    { purpose: 'The payoff, which echoes the hook', wordCount: 16 },
  ],
  90: [
    { purpose: 'The hook', wordCount: 9 },
    { purpose: 'A scene that the viewer recognizes', wordCount: 28 },
    { purpose: 'The usual approach, and why it fails', wordCount: 30 },
    { purpose: 'The turn, which promises the answer', wordCount: 16 },
    { purpose: 'The first part of the answer', wordCount: 34 },
    { purpose: 'The second part, stronger than the first', wordCount: 34 },
    { purpose: 'The objection that a skeptic would comment, and its answer', wordCount: 28 },
    { purpose: 'The proof or example', wordCount: 28 },
    { purpose: 'The payoff, which echoes the hook', wordCount: 18 },
  ],
};

/** What the body of a script owes the viewer after each type of video hook. */
export const VIDEO_HOOK_PAYOFFS: Record<VideoHookType, string> = {
  question: 'The hook asks a question: rule out the obvious answer, then give the real one in a single sentence.',
  contrarian: 'The hook rejects a belief: give the reason at once, then what to do instead.',
  stat: 'The hook gives a number: say where it comes from and what it means for the viewer.',
  story: 'The hook opens a scene: stay in it, and tell how it ended before drawing any lesson.',
  mistake: 'The hook names a mistake: show how to spot it, why it hurts, and the fix.',
  list: 'The hook promises a list: deliver exactly that many items in the middle beats, with the best one last.',
  howTo: 'The hook promises a method: give its steps in order, each starting with a verb.',
  resultFirst: 'The hook shows a result: go back to how things were, then reveal what changed.',
  challenge: 'The hook sets a challenge: give its rules, what to watch for, and what the outcome means.',
};
