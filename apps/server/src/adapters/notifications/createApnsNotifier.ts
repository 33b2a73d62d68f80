import type { KeyObject } from 'node:crypto';
import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import type { Notifier, PushResult } from './Notifier.ts';
import { truncateText } from './truncateText.ts';

/** A code point takes at most six bytes in JSON, so these keep a payload below the 4,096 bytes that APNs accepts. */
const MAX_TITLE_CODE_POINT_COUNT = 100;
const MAX_BODY_CODE_POINT_COUNT = 500;

export type ApnsOptions = {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  endpoint: Pick<ProviderOptions, 'production' | 'address' | 'port' | 'ca'>;
};

function classifyFailure({ status, response, error }: ResponseFailure): PushResult {
  if (status === 410) return { status: 'unregistered' };
  const reason = response?.reason ?? error?.message ?? 'Unknown';
  const isPermanent = status !== undefined && status < 500 && status !== 429;
  return { status: isPermanent ? 'refused' : 'unavailable', reason };
}

/** Connects at the first push, and again whenever the connection has closed. */
export function createApnsNotifier({ bundleId, teamId, keyId, privateKey, endpoint }: ApnsOptions): Notifier {
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const provider = new apn.Provider({ ...endpoint, token: { key, keyId, teamId } });

  return {
    sendPush: async ({ pushToken, notificationId, title, body, data }) => {
      const notification = new apn.Notification();
      notification.topic = bundleId;
      notification.pushType = 'alert';
      notification.collapseId = notificationId;
      notification.sound = 'default';
      notification.alert = {
        title: truncateText(title, MAX_TITLE_CODE_POINT_COUNT),
        body: truncateText(body, MAX_BODY_CODE_POINT_COUNT),
      };
      notification.payload = { body: data };
      const [failure] = (await provider.send(notification, pushToken)).failed;
      return failure ? classifyFailure(failure) : { status: 'sent' };
    },
  };
}
