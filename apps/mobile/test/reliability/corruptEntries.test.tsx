import { act, screen } from '@testing-library/react-native';
import { selectIsOnboarded } from '../../src/store/selectors.ts';
import { CURRENT_TIME } from '../createPublishingContext.ts';
import { createTestRuntime } from '../createTestRuntime.ts';
import { renderApp } from '../renderApp.tsx';
import { createFixtureDisk } from './storeFixtures.ts';

const { values: TEXTS_BY_KEY } = createFixtureDisk();
const KEYS = [...TEXTS_BY_KEY.keys()];

const findKey = (entryName) => KEYS.find((key) => key.split('/')[0] === entryName);
const ENTRY_NAMES = [...new Set(KEYS.map((key) => key.split('/')[0]))];

function replaceData(text, createData) {
  const entry = JSON.parse(text);
  return JSON.stringify({ ...entry, data: createData(entry.data) });
}

const removeFields = (text) => replaceData(text, ({ id }) => ({ id }));

const CORRUPTIONS = {
  'truncated JSON': (text) => text.slice(0, -9),
  'the JSON null': () => 'null',
  'an array as its data': (text) => replaceData(text, () => []),
  'missing fields': removeFields,
  'a field of the wrong type': (text) =>
    replaceData(text, (data) => ({ ...data, [Object.keys(data).at(-1)]: [[], []] })),
  'the text of another record': (text) => [...TEXTS_BY_KEY.values()].findLast((otherText) => otherText !== text),
};

function launchWithCorruptEntry(entryName, corruptText) {
  const disk = createFixtureDisk();
  const key = findKey(entryName);
  disk.values.set(key, corruptText(disk.values.get(key)));
  return { ...createTestRuntime({ disk }), key };
}

describe.each(ENTRY_NAMES)('a corrupt entry of %s', (entryName) => {
  it.each(Object.entries(CORRUPTIONS))('is the only unreadable one when it has %s', (_description, corruptText) => {
    const { store, key } = launchWithCorruptEntry(entryName, corruptText);
    expect(store.getState().unreadableKeys).toEqual([key]);
  });

  it('crashes no screen', async () => {
    const { runtime, store, device, key } = launchWithCorruptEntry(entryName, removeFields);
    const state = store.getState();
    const routes = [
      ...['Ideas', 'Calendar', 'Insights', 'Settings'].map((name) => ['Tabs', { screen: name }]),
      ['WeekPlan'],
      ['Outbox'],
      ...[...state.ideas.keys()].map((ideaId) => ['IdeaDetail', { ideaId }]),
      ...[...state.posts.keys()].map((postId) => ['PostDetails', { postId }]),
    ];
    device.system.clock.setCurrentTime(CURRENT_TIME);
    device.system.isOnline.setValue(false);
    await renderApp(runtime);
    for (const route of selectIsOnboarded(state) ? routes : [])
      await act(async () => runtime.navigation.navigate(...route));

    expect(screen.getAllByRole('button')).not.toEqual([]);
    expect(device.system.reportedErrors).toEqual([new Error(`Unreadable storage keys: ${key}`)]);
  });
});

it('finds corruption that keeps the length of an idea when it validates in full', () => {
  const { store, key } = launchWithCorruptEntry('ideas', (text) => text.replace('"beats"', '"boats"'));
  store.reloadWithFullValidation();
  expect(store.getState().unreadableKeys).toEqual([key]);
});
