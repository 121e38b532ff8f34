import { dateFormat, i18n, numberFormat } from '@/locales';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

type Instant = string | number | Date;

/** A rounded length: 45 s, 12 min, 1 h 5 min. */
export function formatDuration(ms: number) {
  const seconds = Math.round(ms / 1000);
  if (seconds < 60) return i18n.t('units.seconds', { seconds });
  const allMinutes = Math.round(ms / MINUTE_MS);
  const parts = { hours: Math.floor(allMinutes / 60), minutes: allMinutes % 60 };
  if (parts.hours === 0) return i18n.t('units.minutes', parts);
  return i18n.t(parts.minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes', parts);
}

export function formatBytes(bytes: number) {
  if (bytes >= 1024 ** 3) return i18n.t('units.gigabytes', { size: bytes / 1024 ** 3 });
  if (bytes >= 1024 ** 2) return i18n.t('units.megabytes', { size: bytes / 1024 ** 2 });
  return i18n.t('units.kilobytes', { size: Math.ceil(bytes / 1024) });
}

export const formatNumber = (value: number, options?: Intl.NumberFormatOptions) => numberFormat(options).format(value);

export const formatDate = (instant: Instant, options: Intl.DateTimeFormatOptions = { dateStyle: 'medium' }) =>
  dateFormat(options).format(new Date(instant));

export const formatDateTime = (instant: Instant) => formatDate(instant, { dateStyle: 'medium', timeStyle: 'short' });

/** "5 minutes ago" within the last week, and the date before that. */
export function formatAgo(instant: Instant) {
  const age = Date.now() - new Date(instant).getTime();
  if (age < MINUTE_MS) return i18n.t('units.justNow');
  if (age < HOUR_MS) return i18n.t('units.minutesAgo', { count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return i18n.t('units.hoursAgo', { count: Math.floor(age / HOUR_MS) });
  if (age < WEEK_MS) return i18n.t('units.daysAgo', { count: Math.floor(age / DAY_MS) });
  return formatDate(instant);
}
