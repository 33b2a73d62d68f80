import { deleteSessionRoute } from '@creator/contracts/authApi';
import { enterReferralCodeRoute, getReferralRoute } from '@creator/contracts/referralsApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { selectActiveBrand } from '../../store/selectors.ts';

const REFERRAL = { code: 'MW7KQ24', referredCount: 4, hasEnteredCode: false };

async function openSettings(seed = { account: buildAccount() }) {
  const context = createTestRuntime({ seed });
  context.api.stubResponse(getReferralRoute, REFERRAL);
  await renderApp(context.runtime, 'Tabs', { screen: 'Settings' });
  return context;
}

const pressOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

describe('profile answers', () => {
  const listNextWeekSlots = (store) => selectActiveBrand(store.getState()).weekPlans.at(-1).postSlots;

  it('replans next week for a new pace', async () => {
    const { store } = await openSettings();
    await pressButton(/Pace and platforms/);
    await pressButton('More posts');
    await pressButton('Save');
    expect(listNextWeekSlots(store)).toHaveLength(6);
  });

  it('replans next week for new topics', async () => {
    const { store } = await openSettings();
    await pressButton(/Topics/);
    await fireEvent.changeText(await screen.findByLabelText('Your topics'), 'Kettlebells');
    await pressButton('Save');
    expect(listNextWeekSlots(store)[0].prompt).toMatch(/kettlebells/i);
  });

  it('keeps the plan when the answer does not affect it', async () => {
    const { store } = await openSettings();
    const expectedSlots = listNextWeekSlots(store);
    await pressButton(/Where you get stuck/);
    await pressOption(/Before filming/);
    await pressButton('Save');
    await screen.findByText('Filming');
    expect(listNextWeekSlots(store)).toEqual(expectedSlots);
  });
});

it('saves the chosen appearance', async () => {
  const { store, device } = await openSettings();
  device.system.dialogAnswers.menuLabel = 'Light';
  await pressButton(/Appearance/);
  await waitFor(() => expect(store.getState().preferences.appearance).toBe('light'));
});

describe('speech language', () => {
  async function selectGerman(audioControls) {
    const context = await openSettings();
    Object.assign(context.device.audio, audioControls);
    await pressButton(/Speech language/);
    await pressOption('German');
    return context;
  }

  it('saves the language', async () => {
    const { store } = await selectGerman({});
    expect(store.getState().preferences.speechLocale).toBe('de-DE');
  });

  it('downloads its model', async () => {
    await selectGerman({ speechModelStatus: 'downloadable' });
    await pressButton('Download');
    expect(await screen.findByText('Ready on this iPhone')).toBeOnTheScreen();
  });

  it('offers a retry after a failed download', async () => {
    await selectGerman({ speechModelStatus: 'downloadable', canDownloadSpeechModel: false });
    await pressButton('Download');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('referrals', () => {
  async function enterCode(text) {
    await screen.findByText('4 have joined');
    await pressButton(/Invite friends/);
    await fireEvent.changeText(await screen.findByLabelText('Your friend’s code'), text);
    await pressButton('Enter code');
  }

  it('copies the code', async () => {
    const { device } = await openSettings();
    await pressButton('Copy your code, MW7KQ24');
    expect(device.sharing.clipboardText).toBe('MW7KQ24');
  });

  it('shares the code', async () => {
    const { device } = await openSettings();
    await screen.findByText('4 have joined');
    await pressButton(/Invite friends/);
    await pressButton('Share');
    expect(device.sharing.sharedTexts).toEqual([expect.stringContaining('MW7KQ24')]);
  });

  it('confirms an accepted code', async () => {
    const { api } = await openSettings();
    api.stubResponse(enterReferralCodeRoute, { ...REFERRAL, hasEnteredCode: true });
    await enterCode('bcd-2345\r\n');
    expect(await screen.findByText('Your friend’s invite is counted.')).toBeOnTheScreen();
  });

  it('shows why a code was refused', async () => {
    const { api } = await openSettings();
    api.stubError(enterReferralCodeRoute, 'invalidRequest', { userMessage: 'That’s your own code.' });
    await enterCode('MW7KQ24');
    expect(await screen.findByText('That’s your own code.')).toBeOnTheScreen();
  });
});

it('cleans up storage after a confirmation', async () => {
  const { device } = await openSettings();
  device.disk.files.set('cache/ideas/frame.jpg', new Uint8Array(2000));
  await pressButton('Storage');
  await pressButton('Free up 2 KB');
  expect(await screen.findByText('Nothing to clean up')).toBeOnTheScreen();
});

it('says when a record was unreadable', async () => {
  const { disk } = createTestRuntime().device;
  disk.values.set(`ideas/${crypto.randomUUID()}`, '{');
  await renderApp(createTestRuntime({ disk }).runtime, 'Tabs', { screen: 'Settings' });
  expect(await screen.findByText('1 saved item didn’t open')).toBeOnTheScreen();
});

it('revokes the session of an offline sign-out when the phone reconnects', async () => {
  const { api, device } = await openSettings();
  api.stubResponse(deleteSessionRoute, {});
  device.disk.secrets.set('sessionToken', 'token');
  device.system.isOnline.setValue(false);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  device.system.isOnline.setValue(true);
  await waitFor(() => expect(api.listRequests(deleteSessionRoute)).toHaveLength(1));
});
