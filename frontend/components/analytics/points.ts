import { addUp, type Analytics, type Counts } from '@mynah/core/api/analytics';
import { i18n } from '@/locales';
import { formatDate } from '@/utils/format';

/** Its words are made when they are shown, since a phone formats dates slowly. */
export interface Point extends Counts {
  name: () => string;
  /** What stands under it on the axis, if anything does. */
  tick?: string;
  /** Stands there instead where the ticks would run into each other. */
  shortTick?: string;
}

const MOST_POINTS = 120;
const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;

const formatDay = (day: string, options: Intl.DateTimeFormatOptions) => formatDate(`${day}T12:00:00`, options);

export const formatDays = (from: string, to: string, options: Intl.DateTimeFormatOptions) =>
  from === to
    ? formatDay(from, options)
    : i18n.t('analytics.between', { from: formatDay(from, options), to: formatDay(to, options) });

export const describeCounts = ({ listens, streams }: Counts) =>
  `${i18n.t('analytics.listenCount', { count: listens })}, ${i18n.t('analytics.streamCount', { count: streams })}`;

/** A point for each day or, in a long range, for each seven. Only the oldest can be short of seven. */
export function dayPoints(days: Analytics['days']): Point[] {
  const size = days.length > MOST_POINTS ? 7 : 1;
  const length = Math.ceil(days.length / size);
  const ticked = [1, 3, 5].map((sixths) => Math.floor((length * sixths) / 6));
  const style = size === 1 ? ({ weekday: 'short', ...DAY_AND_MONTH } as const) : ({ dateStyle: 'medium' } as const);
  const tickStyle = size === 1 ? DAY_AND_MONTH : ({ month: 'short', year: 'numeric' } as const);
  return Array.from({ length }, (_, index) => {
    const end = days.length - (length - 1 - index) * size;
    const group = days.slice(Math.max(end - size, 0), end);
    const [from, to] = [group[0]!.date, group.at(-1)!.date];
    const tick = ticked.includes(index) ? formatDay(from, tickStyle) : undefined;
    return { ...addUp(group), name: () => formatDays(from, to, style), tick };
  });
}

export const hourPoints = (hours: Counts[]): Point[] =>
  hours.map((counts, hour) => {
    const name = () => formatDate(new Date(2024, 0, 1, hour), { hour: 'numeric' });
    return { ...counts, name, tick: hour % 6 === 3 ? name() : undefined };
  });

export const weekdayPoints = (weekdays: Counts[]): Point[] =>
  weekdays.map((counts, index) => {
    // 2024 began on a Monday.
    const day = new Date(2024, 0, 1 + index);
    return {
      ...counts,
      name: () => formatDate(day, { weekday: 'long' }),
      tick: formatDate(day, { weekday: 'short' }),
      shortTick: formatDate(day, { weekday: 'narrow' }),
    };
  });

/** The index of the point with the most listens and, among equals, the most streams. */
export const peakOf = (points: Counts[]) =>
  points.indexOf([...points].sort((a, b) => b.listens - a.listens || b.streams - a.streams)[0]!);

/** The top of an axis that holds `highest`, and whose half is a round whole number too. */
export function axisTop(highest: number): number {
  const unit = 10 ** Math.floor(Math.log10(Math.max(highest / 2, 1)));
  const halves = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10].map((step) => step * unit);
  return 2 * halves.find((half) => Number.isInteger(half) && 2 * half >= highest)!;
}
