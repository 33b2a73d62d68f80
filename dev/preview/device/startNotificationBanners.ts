import type { NotificationData } from '../../../apps/mobile/src/domain/notificationData.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import { OUTSIDE_SERVICES_URL } from '../serverUrls.ts';

const POLLING_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 5000;

type BannerContent = { title: string; body: string; data: NotificationData };

/** As on iOS, a new banner replaces the previous one. */
function showBanner({ notifications }: FakeDevice, { title, body, data }: BannerContent): void {
  document.querySelector('.system-notification')?.remove();
  const banner = Object.assign(document.createElement('button'), { className: 'system-notification' });
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.addEventListener('click', () => {
    banner.remove();
    notifications.tapNotification(data);
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

function showDueReminders(device: FakeDevice): void {
  const { pendingNotifications } = device.notifications;
  for (const reminder of pendingNotifications.values()) {
    if (new Date(reminder.firesAt) > device.system.clock.getCurrentTime()) continue;
    pendingNotifications.delete(reminder.id);
    showBanner(device, reminder);
  }
}

/** Empty while the phone is offline or the server is down. The pushes then arrive later, as they do from APNs. */
async function fetchPushes(device: FakeDevice, afterIndex: number): Promise<(BannerContent & { index: number })[]> {
  const pushToken = device.notifications.pushToken.getValue();
  const url = `${OUTSIDE_SERVICES_URL}/notifications/pushes/${pushToken}?afterIndex=${afterIndex}`;
  const response = await device.services.fetch(url, { method: 'GET' }).catch(() => null);
  return response?.ok ? ((await response.json()) as (BannerContent & { index: number })[]) : [];
}

/** Does what iOS does: shows each due reminder and each of the server's pushes as a banner that can be tapped. */
export function startNotificationBanners(device: FakeDevice): void {
  let lastPushIndex = -1;

  async function pollNotifications(): Promise<void> {
    if (device.system.permissionStatuses.notifications === 'granted') {
      showDueReminders(device);
      for (const push of await fetchPushes(device, lastPushIndex)) {
        lastPushIndex = push.index;
        showBanner(device, push);
        device.notifications.receivePush();
      }
    }
    setTimeout(() => void pollNotifications(), POLLING_INTERVAL_MS);
  }

  void pollNotifications();
}
