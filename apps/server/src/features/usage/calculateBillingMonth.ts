import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** The month that contains `now`, counted from the purchase day and clamped to a shorter month's last day. */
export function calculateBillingMonth(
  subscription: { purchasedAt: Date; expiresAt: Date },
  now: Date,
): { startsAt: Date; endsAt: Date } {
  const purchasedAt = dayjs.utc(subscription.purchasedAt);
  // Apple's expiry can be hours after the last whole month. That remainder must not start a new quota.
  const paidMonthCount = Math.round(dayjs.utc(subscription.expiresAt).diff(purchasedAt, 'month', true));
  let monthIndex = 0;
  while (monthIndex + 1 < paidMonthCount && !purchasedAt.add(monthIndex + 1, 'month').isAfter(now)) monthIndex += 1;
  return {
    startsAt: purchasedAt.add(monthIndex, 'month').toDate(),
    endsAt: purchasedAt.add(monthIndex + 1, 'month').toDate(),
  };
}
