import * as ExpoNotifications from 'expo-notifications';
import { createNotificationServices } from './createNotificationServices.ts';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const data = { type: 'filmSlot', ideaId: crypto.randomUUID() };
const { notifications } = createNotificationServices();
const buildResponse = (responseData) => ({ notification: { request: { content: { data: responseData } } } });
let mockLastResponse = null;

async function scheduleReminder(firesAt) {
  await notifications.scheduleNotification({ id: 'id', title: 'Title', body: 'Body', firesAt, data });
  return ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];
}

it('schedules a notification under its id at its instant', async () => {
  expect(await scheduleReminder('2100-01-01T00:00:00.000Z')).toEqual({
    identifier: 'id',
    content: { title: 'Title', body: 'Body', data, sound: 'default' },
    trigger: { type: 'date', date: Date.UTC(2100, 0, 1) },
  });
});

it('moves an instant that has just passed into the future', async () => {
  const now = new Date();
  const { trigger } = await scheduleReminder(now.toISOString());
  expect(trigger.date).toBeGreaterThanOrEqual(now.getTime() + 2000);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const listener = jest.fn();
  mockLastResponse = buildResponse(data);
  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[data]]);
});

it('ignores a tap on a notification of an unknown type', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [reportResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  reportResponse(buildResponse({ type: 'unknown' }));
  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['push', 1],
  ['timeInterval', 0],
])('reports a received notification with a %s trigger as %d pushes', (type, expectedCount) => {
  const listener = jest.fn();
  notifications.subscribeToPushes(listener);
  const [reportNotification] = ExpoNotifications.addNotificationReceivedListener.mock.lastCall;
  reportNotification({ request: { trigger: { type } } });
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
