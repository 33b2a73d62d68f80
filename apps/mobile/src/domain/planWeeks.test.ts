import { nicheSchema } from '@creator/contracts/niches';
import { addDays, getLocalDate } from './localDate.ts';
import { NICHE_LIBRARY } from './niches/nicheLibrary.ts';
import { createPostSlot, insertPostSlot, planMissingWeeks, replanWeeks } from './planWeeks.ts';
import { createPostingSchedule } from './postingSchedule.ts';
import { listPostSlots } from './weekPlan.ts';

function buildInput({ niche = 'fitness', postsPerWeek = 5, now = '2027-01-18T07:00', ...overrides } = {}) {
  return {
    niche,
    topics: 'Barbell basics, gym myths',
    rankedVideoHookTypes: NICHE_LIBRARY[niche].defaultVideoHookTypeOrder,
    schedule: createPostingSchedule(postsPerWeek),
    now: new Date(now),
    generateUuid: () => crypto.randomUUID(),
    ...overrides,
  };
}

function planConsecutiveWeeks(weekCount, overrides) {
  let weekPlans = [];
  for (let weekIndex = 0; weekPlans.length < weekCount; weekIndex += 1)
    weekPlans = planMissingWeeks(
      weekPlans,
      buildInput({ ...overrides, now: `${addDays('2027-01-18', weekIndex * 7)}T07:00` }),
    );
  return weekPlans;
}

const planFirstWeek = (overrides) => planMissingWeeks([], buildInput(overrides))[0];
const listSlotDates = (weekPlan) => weekPlan.postSlots.map(({ scheduledAt }) => getLocalDate(scheduledAt));
const countDistinctValues = (slots, field) => new Set(slots.map((slot) => slot[field])).size;

describe('planMissingWeeks', () => {
  it('plans no slot in the past', () => {
    expect(listSlotDates(planFirstWeek({ now: '2027-01-21T19:00' }))).toEqual(['2027-01-22', '2027-01-23']);
  });

  it('plans a full next week on a Sunday night', () => {
    const weekPlans = planMissingWeeks([], buildInput({ now: '2027-01-24T23:00' }));
    expect(weekPlans.map(({ postSlots }) => postSlots.length)).toEqual([0, 5]);
  });

  it('returns the same plans when both weeks exist', () => {
    const weekPlans = planConsecutiveWeeks(2);
    expect(planMissingWeeks(weekPlans, buildInput({ now: '2027-01-24T23:59' }))).toBe(weekPlans);
  });

  it('plans the current weeks, and not those in between, after weeks away', () => {
    const weekPlans = planMissingWeeks(planConsecutiveWeeks(2), buildInput({ now: '2027-03-03T09:00' }));
    expect(weekPlans.map(({ startDate }) => startDate)).toEqual([
      '2027-01-18',
      '2027-01-25',
      '2027-03-01',
      '2027-03-08',
    ]);
  });
});

describe('content', () => {
  it('starts with the best ranked video hook types', () => {
    const rankedVideoHookTypes = [...NICHE_LIBRARY.fitness.defaultVideoHookTypeOrder].reverse();
    const { postSlots } = planFirstWeek({ rankedVideoHookTypes });
    expect(postSlots.map((slot) => slot.videoHookType)).toEqual(rankedVideoHookTypes.slice(0, 5));
  });

  it('plans the best ranked type more often than the worst over time', () => {
    const slots = listPostSlots(planConsecutiveWeeks(26));
    const countSlots = (type) => slots.filter((slot) => slot.videoHookType === type).length;
    expect(countSlots('mistake')).toBeGreaterThan(1.5 * countSlots('stat'));
  });

  it('repeats no content type in two weeks of five posts', () => {
    expect(countDistinctValues(listPostSlots(planConsecutiveWeeks(2)), 'contentType')).toBe(10);
  });

  it.each(nicheSchema.options)('repeats no %s content type within a week of 14 posts', (niche) => {
    const weekPlans = planConsecutiveWeeks(4, { niche, postsPerWeek: 14 });
    expect(weekPlans.map(({ postSlots }) => countDistinctValues(postSlots, 'contentType'))).toEqual([14, 14, 14, 14]);
  });

  it('repeats no prompt in two weeks of 14 posts', () => {
    expect(countDistinctValues(listPostSlots(planConsecutiveWeeks(2, { postsPerWeek: 14 })), 'prompt')).toBe(28);
  });

  it('starts the prompts with each topic in turn', () => {
    const { postSlots } = planFirstWeek({ topics: 'protein, iPhone timers', postsPerWeek: 3 });
    expect(postSlots.map(({ prompt }) => prompt.split(':')[0])).toEqual(['Protein', 'iPhone timers', 'Protein']);
  });

  it('uses the suggestions of the niche when there are no topics', () => {
    expect(planFirstWeek({ topics: ' , ' }).postSlots[0].prompt).toBe(
      'Form checks: what do you keep correcting on the gym floor?',
    );
  });
});

describe('replanWeeks', () => {
  const input = buildInput({ now: '2027-01-20T09:00', schedule: { postsPerWeek: 2, postingDays: [5, 6] } });

  it('keeps past slots and moves future ones to the new days', () => {
    expect(replanWeeks(planConsecutiveWeeks(2), input).map(listSlotDates)).toEqual([
      ['2027-01-18', '2027-01-19', '2027-01-23', '2027-01-24'],
      ['2027-01-30', '2027-01-31'],
    ]);
  });

  it.each([
    ['has an idea', { ideaId: crypto.randomUUID() }],
    ['is skipped', { isSkipped: true }],
  ])('keeps a slot that %s as the only one of its day', (_, changes) => {
    const weekPlans = planConsecutiveWeeks(2);
    const saturdaySlot = Object.assign(weekPlans[0].postSlots[4], changes);
    const slots = listPostSlots(replanWeeks(weekPlans, input));
    expect(slots.filter(({ scheduledAt }) => getLocalDate(scheduledAt) === '2027-01-23')).toEqual([saturdaySlot]);
  });
});

describe('a slot in a week that has no plan', () => {
  function insertLaterSlot() {
    const input = buildInput();
    return insertPostSlot([], createPostSlot([], new Date('2027-03-03T09:00'), input), input);
  }

  it('is added to the usual slots of that week', () => {
    expect(insertLaterSlot()[0].postSlots).toHaveLength(6);
  });

  it('leaves that week subject to replanning', () => {
    expect(replanWeeks(insertLaterSlot(), buildInput({ postsPerWeek: 2 })).at(-1).postSlots).toHaveLength(2);
  });
});
