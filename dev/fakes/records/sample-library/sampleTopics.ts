import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { Series } from '../../../../apps/mobile/src/domain/brand.ts';
import type { IdeaStatus } from '../../../../apps/mobile/src/domain/ideaStatus.ts';

const MYTHS = { id: '00000000-0000-4000-8000-000000000011', name: 'Gym myths' };
const FORM = { id: '00000000-0000-4000-8000-000000000012', name: 'Form fixes' };
const CLIENTS = { id: '00000000-0000-4000-8000-000000000013', name: 'Client wins' };
export const SAMPLE_SERIES: Series[] = [MYTHS, FORM, CLIENTS];

export type SampleTopic = [title: string, videoHookType: VideoHookType, summary: string, series?: Series];

/** Newest first. The first is the one that the sample take speaks. */
export const PUBLISHED_TOPICS: SampleTopic[] = [
  ['Stop stretching before you lift', 'contrarian', 'Three ramp-up sets beat ten minutes on a mat.', MYTHS],
  ['Dana’s first 225', 'resultFirst', 'She added five pounds a week for eight months.', CLIENTS],
  ['Your squat isn’t stuck', 'mistake', 'You’re cutting depth. Go lighter and pause.', FORM],
  ['Soreness isn’t progress', 'contrarian', 'Track the weight on the bar, not how you feel.', MYTHS],
  ['Brace like you mean it', 'howTo', 'Breathe into your belt, then lock it in.', FORM],
  ['Your bench grip is too wide', 'mistake', 'Stack your wrists over your elbows.', FORM],
  ['The meet I bombed', 'story', 'I opened too heavy and missed all three squats.'],
  ['Cardio won’t eat your gains', 'contrarian', 'Two easy rides a week help you recover.', MYTHS],
  ['Ten pull-ups at 52', 'resultFirst', 'Ray started with dead hangs in March.', CLIENTS],
  ['Bail out of a squat safely', 'howTo', 'Set the pins first and sit straight down.', FORM],
  ['You’re yanking the bar', 'mistake', 'Pull the slack out before the plates move.', FORM],
  ['Priya’s back stopped hurting', 'resultFirst', 'It took twelve weeks of light hinges.', CLIENTS],
  ['Knees past toes is fine', 'contrarian', 'You do it on every staircase.', MYTHS],
  ['3 lifts for a busy week', 'list', 'Squat, press and row, twice a week.'],
  ['How long should you rest?', 'question', 'Three minutes for heavy sets. Time it.'],
  ['Your lockout leans back', 'mistake', 'Stand tall and squeeze. That’s the whole finish.', FORM],
  ['I started lifting at 36', 'story', 'I couldn’t press the empty bar on day one.'],
  ['Set up a deadlift in 5 steps', 'howTo', 'Feet, grip, shins, chest, pull.', FORM],
  ['Machines count too', 'contrarian', 'Your legs can’t tell what’s loading them.', MYTHS],
  ['Carry something for a week', 'challenge', 'One heavy minute a day, in each hand.'],
  ['Marcus doubled his press', 'resultFirst', 'He used one-pound plates and a year of Mondays.', CLIENTS],
  ['12 sets a week is enough', 'stat', 'I cut my volume in half and kept growing.'],
  ['You switch programs too soon', 'mistake', 'Give one plan twelve weeks.'],
  ['4 things in my gym bag', 'list', 'Chalk, a belt, flat shoes and a notebook.'],
  ['My coach’s best advice', 'story', 'She told me to leave one rep in the tank.'],
  ['Are lifting shoes worth it?', 'question', 'Only if your ankles limit your depth.'],
  ['You won’t get bulky', 'contrarian', 'People train ten years trying to.', MYTHS],
  ['Find your squat stance', 'howTo', 'Jump once and look where you land.', FORM],
  ['Lena’s first chin-up', 'resultFirst', 'Slow negatives got her there in nine weeks.', CLIENTS],
  ['Pause every rep this week', 'challenge', 'Two seconds at the bottom, ten percent lighter.'],
  ['Your rows are all arms', 'mistake', 'Lead with the elbow and let the shoulder move.', FORM],
  ['40 minutes, 3 days a week', 'stat', 'That’s all my strongest client trains.'],
  ['The year I didn’t PR', 'story', 'I was sleeping five hours a night.'],
  ['Should you lift when tired?', 'question', 'Warm up first, then decide.'],
  ['5 cues I stopped using', 'list', '“Chest up” did more harm than the other four.'],
  ['Load a bar without math', 'howTo', 'Learn four plate pairs by heart.'],
];

/** Newest first. */
export const UNPUBLISHED_TOPICS: [IdeaStatus, SampleTopic][] = [
  ['captured', ['Why I stopped maxing out', 'story', 'Heavy triples tell me the same thing, and I recover.']],
  ['captured', ['Protein on a travel day', 'list', 'Yogurt, jerky and milk are in every airport.']],
  ['hooked', ['Do you really need a belt?', 'question', 'Not until you can brace without one.', MYTHS]],
  ['hooked', ['30 days of dead hangs', 'challenge', 'One minute a day fixed my grip.']],
  ['scripted', ['Your warm-up is costing you reps', 'mistake', 'Swap the long holds for three ramp-up sets.']],
  ['filmed', ['Warm up in four minutes', 'howTo', 'Empty bar for ten, half for five, heavy for two.']],
  ['cut', ['The day I dropped 315', 'story', 'I skipped my ramp-up sets once.']],
  ['scheduled', ['Learn the hip hinge', 'howTo', 'Close a car door with your hips.', FORM]],
];
