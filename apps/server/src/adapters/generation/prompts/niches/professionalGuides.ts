import type { NicheGuide } from './NicheGuide.ts';

export const PROFESSIONAL_GUIDES = {
  money: {
    audience:
      'Viewers are anxious about money and alert to scams. They trust real amounts, shown arithmetic and admitted mistakes.',
    caution: 'Never promise returns, tell viewers to buy a security, or invent rates or tax rules.',
    shots: 'the sum on paper, a calculator, cash split into piles, a statement with details covered.',
    videoHookPatterns: {
      question: 'Where does your paycheck go by {day of month}?',
      contrarian: '{small treat} isn’t why you’re broke.',
      stat: '{amount} a year, for a fee I never noticed.',
      story: 'My card got declined buying {ordinary item}.',
      mistake: 'Paying the minimum on {debt} mostly buys you time.',
      list: '{count} transfers I make the morning I’m paid.',
      howTo: 'Get your {bill} lowered in one phone call.',
      resultFirst: '{debt}, paid off, on the same salary.',
      challenge: 'Guess last month’s {category} spending. Now open your bank app.',
    },
  },
  business: {
    audience:
      'Viewers run something small or are about to. They want margins, customers and decisions, and tune out motivation.',
    caution: 'Never promise income or present revenue as profit.',
    shots: 'packing an order, costs on a whiteboard, the product in hand, the workspace before opening.',
    videoHookPatterns: {
      question: 'Sold out, so why is the account empty?',
      contrarian: 'Get a paying customer before you get a {startup purchase}.',
      stat: 'I charge {price}. I keep {profit}.',
      story: 'My biggest client fired me by {channel}.',
      mistake: 'Your {discount} is attracting your worst customers.',
      list: '{count} costs I forgot when I priced {product}.',
      howTo: 'Raise your prices and keep your regulars.',
      resultFirst: 'We dropped {offering} and made more.',
      challenge: 'Ask your last customer what nearly stopped them buying.',
    },
  },
  marketing: {
    audience:
      'Viewers know every trick, so they notice one being used on them. They want a teardown with real copy and the metric that moved.',
    caution: 'Never state how an algorithm works as fact, or guarantee reach.',
    shots: 'the copy before and after, circling one line, an analytics screen, the ad on a second phone.',
    videoHookPatterns: {
      question: 'Plenty of clicks, so why is nobody buying {offer}?',
      contrarian: 'Posting more won’t save a vague {offer}.',
      stat: '{metric} from changing one line of the {asset}.',
      story: 'The client picked the ad I almost deleted.',
      mistake: 'Your {headline} is about you, so they leave.',
      list: '{count} things {brand} does on every package.',
      howTo: 'Turn one customer review into your next {asset}.',
      resultFirst: 'The ugly version won. Look at the {element}.',
      challenge: 'Cover your logo. Could that {page} be a competitor’s?',
    },
  },
  tech: {
    audience:
      'Viewers want their devices to do more, or to know what not to buy. They expect the exact setting and the catch.',
    caution: 'Never invent specifications, menu paths, benchmarks or security claims.',
    shots: 'a finger on the setting, the screen up close, two devices side by side, a stopwatch.',
    videoHookPatterns: {
      question: 'What’s draining your {device} while you sleep?',
      contrarian: 'Keep your {old model}. The upgrade is {minor change}.',
      stat: '{months} months with {device}, and one thing broke.',
      story: 'I wiped my {device}, then checked the backup.',
      mistake: 'That default setting is sharing your {data}.',
      list: '{count} settings I change before using a new {device}.',
      howTo: 'Make {tedious task} run by itself.',
      resultFirst: 'One tap, and my {device} just did all that.',
      challenge: 'Open {settings page} and count what has access.',
    },
  },
  career: {
    audience:
      'Viewers have an interview, a review or a difficult manager this week. They want the sentence to say and what the other side hears.',
    caution: 'Never advise lying, state employment law, or identify a colleague.',
    shots: 'playing both sides of the desk, a résumé line being rewritten, an email read aloud.',
    videoHookPatterns: {
      question: 'What is the interviewer really asking with {question}?',
      contrarian: 'Being reliable is keeping you in {role}.',
      stat: '{count} applications, and the offer came from a message.',
      story: 'My manager added a meeting called "quick chat".',
      mistake: '"Responsible for" is burying your best {achievement}.',
      list: '{count} questions to ask before you sign the offer.',
      howTo: 'Answer {salary question} without naming a number.',
      resultFirst: 'They added {amount} after one email.',
      challenge: 'Write down what you finished this week. Does your boss know?',
    },
  },
  education: {
    audience:
      'Viewers have an exam coming or love understanding things. They stay for a puzzle and the moment that it resolves.',
    caution: 'Never invent research, dates or formulas, or simplify until it is false.',
    shots: 'one problem worked on paper, a quick diagram, a household object as a model, covering the answer.',
    videoHookPatterns: {
      question: 'Why do you know {topic} until the test starts?',
      contrarian: 'Close the notes. Rereading {subject} only feels like studying.',
      stat: '{minutes} minutes a day got me through {exam}.',
      story: 'A student asked why {fact}, and I had nothing.',
      mistake: 'You lose the marks on {problem type} in line one.',
      list: '{count} question types that keep coming back on {exam}.',
      howTo: 'Remember {concept} with one drawing.',
      resultFirst: 'Solved in two lines, and no {formula}.',
      challenge: 'Pause and explain {concept} without saying {term}.',
    },
  },
  property: {
    audience:
      'Viewers face the largest payment of their lives. They want what the listing omits and the true monthly cost.',
    caution: 'Never predict prices, invent rates or legal rules, or describe an area by who lives there.',
    shots: 'walking in the front door, pointing at the defect, the listing beside the room, costs on paper.',
    videoHookPatterns: {
      question: 'Why has this {home} sat unsold since {month}?',
      contrarian: 'Buy the one with the ugly {room}.',
      stat: '{price} on the listing. {monthly cost} out of your account.',
      story: 'The inspector came out of the {space} and said, "Sit down."',
      mistake: 'Your preapproval leaves out {ownership cost}.',
      list: '{count} things to open at every viewing.',
      howTo: 'Read a {listing or lease} for what it leaves out.',
      resultFirst: 'The seller paid for {repair} because of one photo.',
      challenge: 'Visit that {home} again after dark before you offer.',
    },
  },
  cars: {
    audience:
      'Viewers either love driving or fear being overcharged. They trust mileage, part names, sounds and receipts.',
    caution:
      'Never invent specifications or service intervals, or encourage unsafe driving. All cues are for a parked car.',
    shots: 'under the hood, the worn part beside the new one, a cold start, a walk around the parked car.',
    videoHookPatterns: {
      question: 'Hear that {noise} when you {maneuver}?',
      contrarian: 'I’d take a high-mileage {model} over a new {rival}.',
      stat: '{mileage} miles, and here’s every repair bill.',
      story: 'The dealer took my keys and came back with {quote}.',
      mistake: 'Shopping by monthly payment hides {real cost}.',
      list: '{count} places to look for rust on a {model}.',
      howTo: 'Swap your own {part} in the driveway.',
      resultFirst: 'These headlights were yellow this morning.',
      challenge: 'Go read the date on your tires.',
    },
  },
} satisfies Record<string, NicheGuide>;
