import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, expect, it } from '@jest/globals';
import { startFakeApns } from '../../../../../dev/fakes/outside-services/notifications/startFakeApns.ts';
import { createApnsNotifier } from './createApnsNotifier.ts';

const apns = await startFakeApns();
const notifier = createApnsNotifier(apns.notifierOptions);
afterAll(apns.stop);

const buildPush = (fields) => ({
  pushToken: randomBytes(32).toString('hex'),
  notificationId: randomUUID(),
  title: 'Posted to YouTube',
  body: 'Your video is live.',
  data: { type: 'postResult', postId: randomUUID() },
  ...fields,
});

it('sends the alert in aps, and the data under the body key', async () => {
  const push = buildPush();
  await notifier.sendPush(push);
  expect(apns.listPushes().at(-1).payload).toEqual({
    aps: { alert: { title: 'Posted to YouTube', body: 'Your video is live.' }, sound: 'default' },
    body: push.data,
  });
});

it('addresses an alert to the token, collapsed by its notificationId', async () => {
  const push = buildPush();
  await notifier.sendPush(push);
  expect(apns.listPushes().at(-1)).toMatchObject({
    pushToken: push.pushToken,
    headers: { 'apns-push-type': 'alert', 'apns-collapse-id': push.notificationId },
  });
});

it.each(['🏋', '\u0001'])('fits 2,000 repetitions of %j into the payload limit', async (character) => {
  const text = character.repeat(2000);
  expect(await notifier.sendPush(buildPush({ title: text, body: text }))).toEqual({ status: 'sent' });
  expect(apns.listPushes().at(-1).payload.aps.alert.body).toBe(`${character.repeat(499)}…`);
});

it.each([
  [410, 'Unregistered', 'unregistered'],
  [410, 'ExpiredToken', 'unregistered'],
  [400, 'BadDeviceToken', 'refused'],
  [429, 'TooManyRequests', 'unavailable'],
  [500, 'InternalServerError', 'unavailable'],
  [503, 'ServiceUnavailable', 'unavailable'],
])('reads %d %s as %s', async (statusCode, reason, expectedStatus) => {
  const push = buildPush();
  apns.refusePushToken(push.pushToken, { statusCode, reason });
  expect((await notifier.sendPush(push)).status).toBe(expectedStatus);
});

it('sends the push again after an expired provider token', async () => {
  const push = buildPush();
  apns.refusePushToken(push.pushToken, { statusCode: 403, reason: 'ExpiredProviderToken' }, 1);
  expect(await notifier.sendPush(push)).toEqual({ status: 'sent' });
});

it('names the reason when the keyId is wrong', async () => {
  const { sendPush } = createApnsNotifier({ ...apns.notifierOptions, keyId: 'OTHERKEYID' });
  expect(await sendPush(buildPush())).toEqual({ status: 'refused', reason: 'InvalidProviderToken' });
});

it('reads a closed connection as unavailable', async () => {
  const otherApns = await startFakeApns();
  const { sendPush } = createApnsNotifier(otherApns.notifierOptions);
  await sendPush(buildPush());
  await otherApns.stop();
  expect((await sendPush(buildPush())).status).toBe('unavailable');
});
