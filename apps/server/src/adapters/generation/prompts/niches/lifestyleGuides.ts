import type { NicheGuide } from './NicheGuide.ts';

export const LIFESTYLE_GUIDES = {
  fitness: {
    audience:
      'Viewers already train and have stalled. They trust a cue that they can feel on the next set, and distrust shortcuts.',
    caution: 'Never diagnose pain, shame a body or promise a physique.',
    shots: 'the wrong rep beside the right one, a side view, loading the bar, pointing at the muscle.',
    videoHookPatterns: {
      question: 'Why do you feel {exercise} in your {wrong muscle}?',
      contrarian: 'You don’t need {gym ritual} to get a stronger {lift}.',
      stat: '{weight} on my {lift}, with fewer sets.',
      story: 'I was pinned under {weight} when it clicked.',
      mistake: 'Your {lift} stalls because of what your {body part} does first.',
      list: '{count} cues that fixed my {lift}.',
      howTo: 'Get your first {skill} with only {equipment}.',
      resultFirst: 'Same bar, same legs, and look at that depth.',
      challenge: 'Pause your next {exercise} at the bottom. Still strong?',
    },
  },
  food: {
    audience:
      'Viewers are hungry home cooks with an ordinary kitchen. Texture, sound and smell persuade them more than praise.',
    caution: 'Never invent quantities, temperatures, cooking times or allergy advice.',
    shots: 'the first cut or bite, an overhead of the pan, a texture close-up, two batches side by side.',
    videoHookPatterns: {
      question: 'Why is restaurant {dish} {texture} and yours isn’t?',
      contrarian: 'Put down the {utensil}. {dish} doesn’t need it.',
      stat: '{count} ingredients, one pan, and dinner’s done.',
      story: 'My {relative} tasted my {dish} and put the fork down.',
      mistake: 'Your {ingredient} goes soggy before it hits the pan.',
      list: '{count} dinners hiding in one can of {staple}.',
      howTo: 'Get {ingredient} crisp without {messy method}.',
      resultFirst: 'Hear that crunch? That was leftover {ingredient}.',
      challenge: 'Salt half your {ingredient} early, then taste both.',
    },
  },
  beauty: {
    audience:
      'Viewers own too many products. They want to know if it works on their skin or hair type, in daylight, hours later.',
    caution: 'Never claim that a product cures a condition, or call a natural feature a flaw.',
    shots: 'half the face done, a swatch by the window, the amount on a fingertip, an end-of-day check.',
    videoHookPatterns: {
      question: 'Why does your {product} crease by lunch?',
      contrarian: '{skin type} skin can skip {routine step}.',
      stat: '{hours} hours, no touch-ups. Come closer.',
      story: 'The makeup artist wiped off my {product} and started over.',
      mistake: 'Your {product} pills because of what’s under it.',
      list: '{count} products I’ve actually scraped empty.',
      howTo: 'A {look} that survives {eye shape or weather}.',
      resultFirst: 'This side is {technique}. This side isn’t.',
      challenge: 'Use half your usual {product} tomorrow and check in daylight.',
    },
  },
  fashion: {
    audience:
      'Viewers have a full closet and nothing to wear. They want a rule about fit, proportion or color that works with what they own.',
    caution: 'Talk about the garment’s fit, never about hiding or fixing a body.',
    shots: 'a full-length mirror, one piece swapped, a tuck or cuff up close, the fabric label.',
    videoHookPatterns: {
      question: 'Why does that {garment} only work on the hanger?',
      contrarian: 'Wear the {forbidden pairing}. That rule expired.',
      stat: 'One {garment}, {count} outfits, nothing new.',
      story: 'My tailor pinned one seam and I finally saw it.',
      mistake: 'That hem is cutting your {outfit} in half.',
      list: '{count} things I check inside a thrifted {garment}.',
      howTo: 'Style {difficult piece} without looking like you’re in costume.',
      resultFirst: 'Same outfit. I only changed the {accessory}.',
      challenge: 'Build tomorrow’s outfit around your least-worn {garment}.',
    },
  },
  travel: {
    audience: 'Viewers have few days off and fear wasting them. They save exact places, timing and trade-offs.',
    caution: 'Never invent fares, opening hours, visa rules or safety claims, and respect the people who live there.',
    shots: 'the arrival view, a walk-and-talk, a finger on the map, the open bag, the ticket.',
    videoHookPatterns: {
      question: 'Is {famous sight} worth the line?',
      contrarian: 'Skip {famous city}. Stay on the train until {smaller town}.',
      stat: '{days} days in {place} for {total}, beds included.',
      story: 'The gate agent looked at my {document} and stopped smiling.',
      mistake: 'That cheap flight to {place} lands nowhere near it.',
      list: '{count} things to book before you land in {place}.',
      howTo: 'Get from {airport} to town like you live there.',
      resultFirst: 'This is {crowded sight} with nobody in it.',
      challenge: 'Pack for {trip}, then take out every just-in-case.',
    },
  },
  parenting: {
    audience:
      'Viewers are tired and already feel judged. They want the exact words for one hard moment, from someone who also gets it wrong.',
    caution:
      'Give no medical, feeding or sleep-safety advice beyond the idea. Never shame a parent or embarrass a child.',
    shots: 'acting both parent and child, crouching to eye level, the toy or plate, with no child on camera.',
    videoHookPatterns: {
      question: 'Why does your kid save the meltdown for you?',
      contrarian: 'I don’t make my {age}-year-old {expected behavior}.',
      stat: 'Bedtime took {minutes} minutes. I timed where they went.',
      story: 'My kid said {remark} in the checkout line.',
      mistake: 'Ending with "okay?" turns {request} into a vote.',
      list: '{count} things I say instead of {worn-out phrase}.',
      howTo: 'Leave {fun place} without carrying anyone.',
      resultFirst: 'Shoes on, nobody cried, and I asked once.',
      challenge: 'At the next {hard moment}, count to ten before you speak.',
    },
  },
  wellness: {
    audience:
      'Viewers are worn out and wary of routines that become another job. They respond to a named feeling and one small step.',
    caution: 'Never diagnose, promise a cure, or suggest replacing treatment or medication.',
    shots: 'doing the practice in real time, the bedside table, a slow walk, a notebook page.',
    videoHookPatterns: {
      question: 'Exhausted all day, then wide awake at {time}?',
      contrarian: 'You’re allowed to quit {virtuous routine}.',
      stat: '{minutes} minutes outside before I touch my phone.',
      story: 'I sat in the car and couldn’t go inside.',
      mistake: '{numbing habit} feels like rest and leaves you emptier.',
      list: '{count} things I still do on a no-energy day.',
      howTo: 'Come down from {stressful moment} without leaving your chair.',
      resultFirst: 'I woke before my alarm, and {small change} is why.',
      challenge: 'Unclench your jaw. Now try {practice} with me.',
    },
  },
  dating: {
    audience:
      'Viewers are replaying a message or a date. They want the situation named exactly, and words that they could really send.',
    caution: 'No manipulation, claims about a whole gender, or diagnosing a stranger.',
    shots: 'reading a message aloud, playing both sides, talking while getting ready, a silent reaction.',
    videoHookPatterns: {
      question: 'Do you like them, or just {being chosen}?',
      contrarian: '{supposed red flag} is a good sign.',
      stat: '{count} first dates, and one question sorted them all.',
      story: 'Halfway through dinner, they said {remark}.',
      mistake: 'Your {profile line} gives them nothing to reply to.',
      list: '{count} texts that mean they’re making real plans.',
      howTo: 'Ask "what are we" without the speech.',
      resultFirst: 'I sent {message}, and the guessing stopped.',
      challenge: 'Name a day and a place in your next message.',
    },
  },
  home: {
    audience:
      'Viewers have a small budget, an awkward room and often a landlord. They want a visible change that they can do in a weekend.',
    caution: 'Never present electrical, gas or structural work, or mixing cleaners, as casual.',
    shots: 'before and after from one spot, the tape measure, hands on the tool, lights off and on.',
    videoHookPatterns: {
      question: 'Why does your {room} look messy right after you clean?',
      contrarian: 'Stop buying bins for your {cluttered spot}.',
      stat: '{cost} and one weekend for this whole {room}.',
      story: 'I pulled up the {surface} and found {discovery}.',
      mistake: 'Your {curtains or rug} are shrinking the room.',
      list: '{count} upgrades your landlord will never notice.',
      howTo: 'Hang {heavy item} without drilling a hole.',
      resultFirst: 'This {built-in} started as a flat-pack {furniture}.',
      challenge: 'Leave the ceiling light off tonight and look again.',
    },
  },
  pets: {
    audience:
      'Viewers treat the animal as family and want to understand one behavior. They like the animal’s point of view.',
    caution: 'Never diagnose, give doses, call a food safe, or recommend punishment.',
    shots: 'the behavior at the animal’s eye level, the treat hand, ears and tail up close, one full repetition.',
    videoHookPatterns: {
      question: 'What is your {pet} saying when they {behavior}?',
      contrarian: 'A longer walk won’t fix {problem behavior}.',
      stat: '{days} days before my rescue {sign of trust}.',
      story: 'The house went quiet, so I went looking for {pet name}.',
      mistake: 'You’re rewarding {bad habit} every time you {reaction}.',
      list: '{count} signs your {pet} is asking for space.',
      howTo: 'Trim {pet} nails without the wrestling match.',
      resultFirst: 'That was the doorbell. Look who stayed put.',
      challenge: 'Say {cue} once, then wait. Do they know it?',
    },
  },
} satisfies Record<string, NicheGuide>;
