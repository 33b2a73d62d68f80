import type { Tone } from '@creator/contracts/scripts';

/** Every example says the same thing, so that only the tone differs. */
const TONE_GUIDES: Record<Tone, { guidance: string; example: string }> = {
  straightUp: {
    guidance:
      'Straight-up: a competent friend with little time. Give the claim, the reason and the action. No warm-up, jokes, hedges or intensifiers.',
    example: 'You’re watering too often. Wet roots rot. Check the soil, and water when it’s dry.',
  },
  spicy: {
    guidance:
      'Spicy: dry, quick and a little exasperated. Tease the habit with one exact, funny image, and put the punch word last. Then really help. No profanity, and never mock who someone is.',
    example: 'That plant asked for a drink and you gave it a flood zone. Put the can down. Touch the dirt.',
  },
  controversial: {
    guidance:
      'Controversial: take one side and stay calm. State the opposing view fairly, concede what is true in it, then show where it fails. End on a line that people can argue with. Dispute ideas, never groups, and claim no more than the idea does.',
    example:
      'Watering schedules kill plants. Yes, they help you remember. But soil doesn’t know it’s Sunday, and I’d rather you forgot.',
  },
  teacher: {
    guidance:
      'Teacher: patient and precise. Explain why before how, one step at a time, with one everyday comparison at most. Define a term as you use it, and finish with a way to check the result. Never say that it is easy.',
    example:
      'Roots need air as well as water. When the soil stays wet, they can’t get any. So push a finger in first. If it comes out clean, water.',
  },
  storyteller: {
    guidance:
      'Storyteller: one person, one scene, one turn. Link events with "but" and "so". Show a detail instead of naming a feeling, and let the point arrive last. If the idea has no event, put the viewer in the scene with "you" instead of inventing a memory.',
    example:
      'The leaves go yellow, so you water it. They get worse, so you water it again. Then you tip it out of the pot, and you smell the roots.',
  },
  hype: {
    guidance:
      'Hype: a coach who is delighted for the viewer. Use the present tense, strong verbs and short lines that build, with one repeated phrase. The energy comes from rhythm: no capitals or superlatives, and two exclamation marks at most.',
    example: 'That plant is coming back. Let it dry. Let it breathe. And when that first new leaf opens, you did that!',
  },
};

export function listToneDirections(tone: Tone): string[] {
  const { guidance, example } = TONE_GUIDES[tone];
  return [guidance, `It sounds like: ${example}`];
}
