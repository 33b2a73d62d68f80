import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildBrand, buildPostSlot } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { selectActiveBrand } from '../../store/selectors.ts';

const idea = buildIdea({ title: 'Ramp-up sets' });

/** Opens the plan on a Thursday, with a missed slot on Tuesday and an upcoming one on Friday. */
async function openWeekPlan({ pastSlot, upcomingSlot, ideas = [idea] } = {}) {
  const postSlots = [
    buildPostSlot({ scheduledAt: parseLocalTime('2027-01-19T18:00'), contentType: 'Past slot', ...pastSlot }),
    buildPostSlot({ scheduledAt: parseLocalTime('2027-01-22T18:00'), contentType: 'Upcoming slot', ...upcomingSlot }),
  ];
  const brands = [buildBrand({ weekPlans: [{ startDate: '2027-01-18', postSlots }] })];
  const { runtime, store, device } = createTestRuntime({ seed: { brands, ideas } });
  device.system.clock.setCurrentTime('2027-01-21T09:41');
  await renderApp(runtime, 'WeekPlan');
  const getWeekSlots = (weekIndex = 0) => selectActiveBrand(store.getState()).weekPlans[weekIndex].postSlots;
  return { runtime, postSlotId: postSlots[1].id, getWeekSlots };
}

const pressOption = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

it('starts a capture for a slot', async () => {
  const { runtime, postSlotId } = await openWeekPlan();
  await pressButton(/Upcoming slot/);
  await pressButton('Type this one');
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().params).toEqual({ mode: 'text', postSlotId }));
});

it('does not offer to edit a past slot', async () => {
  await openWeekPlan();
  await screen.findByText('Missed');
  expect(screen.queryByRole('button', { name: /Past slot/ })).not.toBeOnTheScreen();
});

it('skips a slot', async () => {
  await openWeekPlan();
  await pressButton(/Upcoming slot/);
  await pressButton(/Skip it/);
  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});

it('restores a skipped slot', async () => {
  const { getWeekSlots } = await openWeekPlan({ upcomingSlot: { isSkipped: true } });
  await pressButton(/Upcoming slot/);
  await pressButton('Put it back');
  expect(getWeekSlots()[1].isSkipped).toBe(false);
});

it('moves a slot into the plan of next week, in time order', async () => {
  const { getWeekSlots, postSlotId } = await openWeekPlan();
  await pressButton(/Upcoming slot/);
  await pressButton('Move it');
  await pressOption('radio', 'Wednesday, January 27');
  await pressButton('Save time');
  expect(getWeekSlots(1)[2]).toMatchObject({ id: postSlotId, scheduledAt: parseLocalTime('2027-01-27T18:00') });
});

it('attaches an idea and removes it from its previous slot', async () => {
  const { getWeekSlots } = await openWeekPlan({ pastSlot: { ideaId: idea.id } });
  await pressButton(/Upcoming slot/);
  await pressButton('Use an idea I have');
  await pressOption('radio', /Ramp-up sets/);
  expect(getWeekSlots().map(({ ideaId }) => ideaId)).toEqual([null, idea.id]);
});

it('detaches an idea', async () => {
  const { getWeekSlots } = await openWeekPlan({ upcomingSlot: { ideaId: idea.id } });
  await pressButton(/^Ramp-up sets/);
  await pressButton('Change idea');
  await pressButton('Remove idea from plan');
  expect(getWeekSlots()[1].ideaId).toBeNull();
});

it('says so when there is no idea to attach', async () => {
  await openWeekPlan({ ideas: [] });
  await pressButton(/Upcoming slot/);
  await pressButton('Use an idea I have');
  expect(await screen.findByText('No ideas waiting')).toBeOnTheScreen();
});

it('plans a slot on an added posting day', async () => {
  const { getWeekSlots } = await openWeekPlan();
  await pressButton('Posting days');
  await pressOption('checkbox', 'Sunday');
  await pressButton('Update my plan');
  expect(getWeekSlots().at(-1).scheduledAt).toBe(parseLocalTime('2027-01-24T18:00'));
});

it('searches the titles of a long list of ideas', async () => {
  await openWeekPlan({ ideas: [...Array.from({ length: 8 }, () => buildIdea()), buildIdea({ title: 'Café squats' })] });
  await pressButton(/Upcoming slot/);
  await pressButton('Use an idea I have');
  await fireEvent.changeText(await screen.findByLabelText('Search titles'), 'cafe');
  await waitFor(() => expect(screen.getByRole('radio')).toHaveTextContent(/Café squats/));
});

describe('the posting pace scale', () => {
  async function openScale() {
    await openWeekPlan();
    await pressButton('Posting days');
    const scale = await screen.findByLabelText('Posting pace');
    await fireEvent(scale, 'layout', { nativeEvent: { layout: { width: 280 } } });
    return scale;
  }

  it.each([
    [-30, '1 post a week'],
    [150, '8 posts a week'],
    [400, '14 posts a week'],
  ])('follows a drag to x = %d', async (x, expectedLabel) => {
    await openScale();
    const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
    fireGestureHandler(
      getByGestureTestId('Posting pace'),
      states.map((state) => ({ state, x })),
    );
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('steps with an accessibility action', async () => {
    await fireEvent(await openScale(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(await screen.findByLabelText('6 posts a week')).toBeOnTheScreen();
  });
});
