import { act, screen } from '@testing-library/react-native';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { createTestRuntime } from '../../test/createTestRuntime.ts';
import { renderApp } from '../../test/renderApp.tsx';

/** Renames the idea that Today shows, while `screenName` is open above Today. */
async function renameIdeaBehind(screenName) {
  const idea = buildIdea();
  const { runtime, store } = createTestRuntime({ seed: { ideas: [idea] } });
  await renderApp(runtime, screenName);
  await act(async () => store.saveRecord('ideas', { ...idea, title: 'Renamed' }));
  return runtime;
}

const queryNewTitle = () => screen.queryByText('Renamed', { includeHiddenElements: true });

it('does not update a hidden screen', async () => {
  await renameIdeaBehind('Outbox');
  expect(queryNewTitle()).toBeNull();
});

it('updates a screen when it is focused again', async () => {
  const { navigation } = await renameIdeaBehind('Outbox');
  await act(async () => navigation.goBack());
  expect(queryNewTitle()).not.toBeNull();
});

it('updates a screen that shows behind a bottom sheet', async () => {
  await renameIdeaBehind('PostingDays');
  expect(queryNewTitle()).not.toBeNull();
});
