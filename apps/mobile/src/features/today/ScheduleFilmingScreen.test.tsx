import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildFilmSlot } from '../../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

const filmSlot = buildFilmSlot({ scheduledAt: parseLocalTime('2027-01-21T10:30') });

async function openSheet({ filmSlots = [], filmSlotId } = {}) {
  const { idea } = buildScriptedIdea({ filmSlots });
  const { runtime, store, device } = createTestRuntime({ seed: { ideas: [idea] } });
  device.system.clock.setCurrentTime('2027-01-21T09:41');
  await renderApp(runtime, 'ScheduleFilming', { ideaId: idea.id, filmSlotId });
  return { store, idea, getFilmSlots: () => store.getState().ideas.get(idea.id).filmSlots };
}

const pickValue = async (label, localTime) =>
  fireEvent.changeText(await screen.findByLabelText(label), parseLocalTime(localTime));

it('creates a film slot on the chosen day and time', async () => {
  const { getFilmSlots } = await openSheet();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Saturday, January 23' }));
  await pickValue('Time', '2027-01-23T14:55');
  await pressButton('Save time');
  expect(getFilmSlots()).toMatchObject([{ scheduledAt: parseLocalTime('2027-01-23T14:55'), isCompleted: false }]);
});

it('moves a film slot to a later date and keeps its time of day', async () => {
  const { getFilmSlots } = await openSheet({ filmSlots: [filmSlot], filmSlotId: filmSlot.id });
  await pickValue('Date', '2027-04-02T00:00');
  await pressButton('Save time');
  expect(getFilmSlots()).toEqual([{ ...filmSlot, scheduledAt: parseLocalTime('2027-04-02T10:30') }]);
});

it('edits the pending film slot instead of adding a second', async () => {
  const { getFilmSlots } = await openSheet({ filmSlots: [filmSlot] });
  await pressButton('Save time');
  expect(getFilmSlots()).toEqual([filmSlot]);
});

it('deletes a film slot', async () => {
  const { getFilmSlots } = await openSheet({ filmSlots: [filmSlot], filmSlotId: filmSlot.id });
  await pressButton('Remove filming time');
  expect(getFilmSlots()).toEqual([]);
});

it('restores a deleted film slot', async () => {
  const { getFilmSlots } = await openSheet({ filmSlots: [filmSlot], filmSlotId: filmSlot.id });
  await pressButton('Remove filming time');
  await pressButton('Undo');
  expect(getFilmSlots()).toEqual([filmSlot]);
});

it('offers no change for the idea of a read-only brand', async () => {
  const { store, idea } = await openSheet();
  const extraBrand = buildBrand({ id: crypto.randomUUID(), createdAt: '2027-01-21T00:00:00.000Z' });
  store.saveRecord('brands', extraBrand);
  store.saveRecord('ideas', { ...idea, brandId: extraBrand.id });
  await screen.findByText('Read-only on the free plan');
  expect(screen.queryByRole('button', { name: 'Save time' })).toBeNull();
});

it('refuses a time in the past', async () => {
  await openSheet();
  await pickValue('Time', '2027-01-21T08:00');
  await screen.findByText('That time has passed. Pick a later one.');
  expect(screen.getByRole('button', { name: 'Save time' })).toBeDisabled();
});

it('renders nothing after its idea is deleted', async () => {
  const { store, idea } = await openSheet();
  store.deleteRecord('ideas', idea.id);
  await waitFor(() => expect(screen.queryByText('When to film?')).not.toBeOnTheScreen());
});
