import type { BillingStatus } from '@mynah/core/api/billing';
import { i18n } from '@/locales';
import { formatDate } from '@/utils/format';

/** A subscription that is waiting for the user. Buying again would risk paying twice. */
export const needsAttention = ({ purchase }: BillingStatus) =>
  purchase !== null && ['grace', 'on_hold', 'paused', 'pending'].includes(purchase.state);

const onOneLine = (day: string) => formatDate(day).replaceAll(' ', '\u00a0');

/** Where the user's Pro comes from and what happens next, unless they simply have none. */
export function standingOf(status: BillingStatus): string | undefined {
  const { user, purchase } = status;
  if (user.plan === 'free' && !needsAttention(status)) return undefined;
  if (purchase) {
    return i18n.t(`billing.states.${purchase.state}`, {
      date: purchase.activeUntil && onOneLine(purchase.activeUntil),
    });
  }
  return user.proExpiresAt
    ? i18n.t('billing.grantedUntil', { date: onOneLine(user.proExpiresAt) })
    : i18n.t('billing.granted');
}
