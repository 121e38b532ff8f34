import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { getLocales } from 'expo-localization';
import { dateLocale, i18n } from '@/locales';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

type Instant = string | number | Date;

export { formatClock } from '@mynah/core/clock';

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

/** The app's language, with the device's regional habits where it has some for that language. */
const regionalTag = () =>
  getLocales().find(({ languageCode }) => languageCode === i18n.language)?.languageTag ?? i18n.language;

export const formatNumber = (value: number, options?: Intl.NumberFormatOptions) =>
  new Intl.NumberFormat(regionalTag(), options).format(value);

export const formatDate = (instant: Instant, options: Intl.DateTimeFormatOptions = { dateStyle: 'medium' }) =>
  new Intl.DateTimeFormat(regionalTag(), options).format(new Date(instant));

export const formatDateTime = (instant: Instant) => formatDate(instant, { dateStyle: 'medium', timeStyle: 'short' });

/** "5 minutes ago" within the last week, and the date before that. */
export function formatAgo(instant: Instant) {
  const age = Date.now() - new Date(instant).getTime();
  if (age < MINUTE_MS) return i18n.t('units.justNow');
  if (age >= WEEK_MS) return formatDate(instant);
  return formatDistanceToNowStrict(instant, { addSuffix: true, locale: dateLocale() });
}
