import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_BRAND_ID } from '../../../../../dev/fakes/records/buildBrand.ts';
import { createCutFixture } from '../../../test/createCutFixture.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

async function openEditor(options) {
  const fixture = await createCutFixture(options);
  const { unmount } = await renderApp(fixture.runtime, 'FirstCut', fixture.reference);
  await screen.findByLabelText('Cut from 0:06 to 0:03');
  return { ...fixture, unmount };
}

const getPlayer = () => screen.getByTestId('cut-player');
const restorePauses = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Cut 2 pauses' }));

async function expectDuration(durationText) {
  expect(await screen.findByLabelText(`Cut from 0:06 to ${durationText}`)).toBeOnTheScreen();
}

it('plays the kept segments at once', async () => {
  await openEditor();
  expect(getPlayer().props).toMatchObject({ isPlaying: true, segments: [{ frameCount: 30 }, { frameCount: 60 }] });
});

it('pauses when the app leaves the foreground', async () => {
  const { device } = await openEditor();
  device.system.isInForeground.setValue(false);
  await waitFor(() => expect(getPlayer().props.isPlaying).toBe(false));
});

it('plays the whole take as the original', async () => {
  await openEditor();
  await pressButton('Original');
  expect(getPlayer().props.segments).toMatchObject([{ frameCount: 180 }]);
});

it('restores every removal of one kind', async () => {
  await openEditor();
  await restorePauses();
  await expectDuration('0:05');
});

it('shows one duration when nothing is removed', async () => {
  await openEditor();
  await restorePauses();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Cut 1 filler' }));
  expect(await screen.findByLabelText('Length 0:06')).toHaveTextContent('0:06');
});

it('restores a single removal', async () => {
  await openEditor();
  await pressButton('Trim');
  await pressButton('Restore pause');
  await pressButton('Done');
  await expectDuration('0:04');
});

it('moves a range’s edge without a gesture', async () => {
  const { getIdeaCut } = await openEditor();
  await pressButton('Trim');
  await pressButton('Start later');
  expect(getIdeaCut().cut.clips[0].removedRanges[0].startMs).toBe(1100);
});

it('keeps edits after a restart', async () => {
  const { device, reference, unmount } = await openEditor();
  await restorePauses();
  await unmount();
  await renderApp(createTestRuntime({ disk: device.disk }).runtime, 'FirstCut', reference);
  await expectDuration('0:05');
});

it('says why a cut without a transcript has no captions', async () => {
  await openEditor({ transcriptStatus: 'unsupportedLocale' });
  expect(screen.getByText('Your iPhone can’t transcribe this language yet.')).toBeOnTheScreen();
});

it('makes the cut again when its words file is unreadable', async () => {
  const { runtime, reference } = await createCutFixture();
  await runtime.services.files.writeText('documents/words.json', '{');
  await renderApp(runtime, 'FirstCut', reference);
  await pressButton('Make it again');
  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
});

it('offers the way back after the cut is deleted', async () => {
  const { store, reference } = await openEditor();
  store.deleteRecord('ideas', reference.ideaId);
  await screen.findByText('This cut was deleted');
  expect(screen.queryByTestId('cut-player')).toBeNull();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

describe('words', () => {
  async function chooseWordAction(wordLabel, actionLabel) {
    await pressButton(wordLabel);
    await pressButton(actionLabel);
  }

  it('cuts any word', async () => {
    await openEditor();
    await pressButton('Words');
    await chooseWordAction('Long', 'Cut word');
    expect(await screen.findByRole('button', { name: 'Long (word, cut)' })).toBeOnTheScreen();
  });

  it.each([
    ['Previous word', 'Long'],
    ['Next word', 'Ramp'],
  ])('moves the selection with %s', async (buttonName, expectedWord) => {
    await openEditor();
    await pressButton('Words');
    await chooseWordAction('holds.', buttonName);
    expect(screen.getByRole('button', { name: expectedWord })).toBeSelected();
  });

  it('keeps a word selected after it is cut', async () => {
    await openEditor();
    await pressButton('Words');
    await chooseWordAction('Long', 'Cut word');
    expect(await screen.findByRole('button', { name: 'Restore word' })).toBeOnTheScreen();
  });

  it('clears the selection when playback starts', async () => {
    await openEditor();
    await pressButton('Words');
    await chooseWordAction('Long', 'Play');
    expect(screen.getByRole('button', { name: 'Long' })).not.toBeSelected();
  });

  it('cuts a word with its accessibility action', async () => {
    await openEditor();
    await pressButton('Words');
    const word = await screen.findByRole('button', { name: 'Long' });
    await fireEvent(word, 'accessibilityAction', { nativeEvent: { actionName: 'Cut word' } });
    expect(await screen.findByRole('button', { name: 'Long (word, cut)' })).toBeOnTheScreen();
  });

  it('undoes on the First Cut screen what was restored here', async () => {
    await openEditor();
    await pressButton('Words');
    await chooseWordAction('Um, (filler, cut)', 'Restore filler');
    await pressButton('Done');
    await expectDuration('0:04');
    await pressButton('Undo');
    await expectDuration('0:03');
  });

  it('refuses to cut the last word', async () => {
    await openEditor();
    await pressButton('Words');
    for (const text of ['Stop', 'stretching.', 'Long', 'holds.', 'Ramp', 'up.'])
      await chooseWordAction(text, 'Cut word');
    expect(await screen.findByText('That would leave nothing in your video.')).toBeOnTheScreen();
  });

  it('saves an edited caption without stray whitespace', async () => {
    const { device, getIdeaCut } = await openEditor();
    device.system.dialogAnswers.text = '  Very\r\nlong ';
    await pressButton('Words');
    await chooseWordAction('Long', 'Edit caption');
    await waitFor(() => expect(getIdeaCut().cut.captionEdits).toMatchObject([{ wordIndex: 3, text: 'Very long' }]));
  });
});

describe('captions', () => {
  it('remembers the style for the brand', async () => {
    const { store } = await openEditor();
    await pressButton('Captions');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Boxed' }));
    expect(store.getState().brands.get(SAMPLE_BRAND_ID).captionSettings.style).toBe('boxed');
  });

  it('saves the position that VoiceOver adjusts', async () => {
    const { getIdeaCut } = await openEditor();
    const { bottomOffset } = getIdeaCut().cut.captionSettings;
    await pressButton('Captions');
    const slider = await screen.findByRole('adjustable', { name: 'Caption position' });
    await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await waitFor(() => expect(getIdeaCut().cut.captionSettings.bottomOffset).toBeGreaterThan(bottomOffset));
  });

  it('turns the punch-in off', async () => {
    await openEditor();
    await pressButton('Captions');
    await fireEvent(await screen.findByLabelText('Punch in at cuts'), 'valueChange', false);
    expect(getPlayer().props.segments.map(({ cropRect }) => cropRect.width)).toEqual([720, 720]);
  });
});
