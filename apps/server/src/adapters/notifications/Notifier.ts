import type { PushData } from '@creator/contracts/notificationsApi';

export type Push = {
  pushToken: string;
  /** The phone shows pushes with the same id as one notification. */
  notificationId: string;
  title: string;
  body: string;
  data: PushData;
};

export type PushResult =
  | { status: 'sent' }
  /** The app was removed from the phone, so the token will never work again. */
  | { status: 'unregistered' }
  /** The same push would be refused again. The usual cause is a wrong setting. */
  | { status: 'refused'; reason: string }
  /** The same push can succeed later. */
  | { status: 'unavailable'; reason: string };

export type Notifier = { sendPush: (push: Push) => Promise<PushResult> };
