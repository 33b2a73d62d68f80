import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../domain/notificationSettings.ts';

async function openSettings(permissionStatus) {
  const context = createTestRuntime();
  context.device.system.permissionStatuses.notifications = permissionStatus;
  await renderApp(context.runtime, 'NotificationSettings');
  return context;
}

it('turns one kind of reminder off', async () => {
  const { store } = await openSettings('granted');
  await fireEvent(await screen.findByLabelText('Filming'), 'valueChange', false);
  expect(store.getState().notificationSettings).toEqual({ ...DEFAULT_NOTIFICATION_SETTINGS, hasFilmReminders: false });
});

it('requests a permission that was never asked for', async () => {
  await openSettings('undetermined');
  await pressButton('Turn on');
  expect(await screen.findByText('Sounds and banners')).toBeOnTheScreen();
});

it('opens Settings after a denial', async () => {
  const { device } = await openSettings('denied');
  await pressButton('Settings');
  expect(device.system.openedUrls).toEqual(['app-settings:']);
});
