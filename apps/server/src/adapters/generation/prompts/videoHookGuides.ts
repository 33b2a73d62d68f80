import type { VideoHookType } from '@creator/contracts/videoHookTypes';

type VideoHookGuide = { guidance: string; examples: string[]; counterexample: string };

export const VIDEO_HOOK_GUIDES: Record<VideoHookType, VideoHookGuide> = {
  question: {
    guidance:
      'Ask about a symptom that the viewer has noticed and cannot explain. If they could answer "no" and move on, ask "why" instead.',
    examples: ['Why does your basil die in a week?', 'Who decided that meetings take an hour?'],
    counterexample: 'Do you want healthier plants?',
  },
  contrarian: {
    guidance:
      'Name one thing that this audience does or believes, and reject it flatly. Hold back the reason. Do not announce that the opinion is unpopular.',
    examples: ['Stop watering on a schedule.', 'Your to-do list is why nothing gets done.'],
    counterexample: 'Unpopular opinion: everything you know is wrong.',
  },
  stat: {
    guidance:
      'Put the idea’s most surprising number in the first few words, with its unit and what it cost or bought. Without one, use a placeholder for something the creator can count.',
    examples: ['Eleven dead ferns, all from one windowsill.', '[your number] hours a week, just on email.'],
    counterexample: '90% of people get this wrong.',
  },
  story: {
    guidance:
      'Start inside the moment when something went wrong or changed: a person, an action, and no outcome. Without an event in the idea, use a placeholder for it.',
    examples: [
      'My neighbor took one look and hid my watering can.',
      'I was [where you were] when the client called back.',
    ],
    counterexample: 'Let me tell you a story about my journey.',
  },
  mistake: {
    guidance:
      'Tie a habit that feels responsible to the damage that it does. Blame the habit, not the viewer, and hold back the fix.',
    examples: ['That bigger pot is drowning your plant.', 'Replying fast is training them to interrupt you.'],
    counterexample: 'You’re making this common mistake.',
  },
  list: {
    guidance:
      'Give a small count and a sharp rule for what made the list. The count must be one that the idea can fill: two is fine.',
    examples: ['Three things I check before I buy a plant.', 'Two emails I never answer.'],
    counterexample: '10 amazing tips you need to know.',
  },
  howTo: {
    guidance:
      'Promise one outcome that the viewer can picture, and remove the obstacle that they expect. It need not start with "how to".',
    examples: ['How to repot without snapping a root.', 'Turn down a meeting and still look helpful.'],
    counterexample: 'How to be more productive.',
  },
  resultFirst: {
    guidance:
      'Open on the finished result, ideally one that the camera can see, and hint at a cause that seems too small for it.',
    examples: ['This was a bare stick until I moved it.', 'Empty inbox, and I answered less.'],
    counterexample: 'This one trick changed my life.',
  },
  challenge: {
    guidance:
      'Dare the viewer to do one small thing now or at its next occasion, with a result that they can check themselves.',
    examples: ['Go lift your pot. Heavy? Don’t water it.', 'Leave your inbox shut until lunch tomorrow.'],
    counterexample: 'I challenge you to become your best self.',
  },
};
