/**
 * Days, as 2027-01-31, and clocks in a viewer's time zone. Zones are worked out here and not in PostgreSQL, where some
 * systems lack the older names that browsers still report, such as Asia/Calcutta.
 */
import { TZDate, tzOffset } from '@date-fns/tz';
import { sql } from 'kysely';
import { DAY, later, MINUTE } from '../time';

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: Date;
  end: Date;
}

const utcDay = (moment: Date) => moment.toISOString().slice(0, 10);

export const dayOf = (moment: Date, timeZone: string) => utcDay(later(moment, tzOffset(timeZone, moment) * MINUTE));

export const addDays = (day: string, days: number) => utcDay(later(new Date(day), days * DAY));

/** Both ends count. */
export const countDays = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

function midnightOf(day: string, timeZone: string): Date {
  const date = new Date(day);
  return new Date(new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone).getTime());
}

export const spanOf = (from: string, to: string, timeZone: string): Span => ({
  start: midnightOf(from, timeZone),
  end: midnightOf(addDays(to, 1), timeZone),
});

/** SQL for what the zone's clocks showed at a column's moment, which must lie in the span. */
export function wallClock(column: string, { start, end }: Span, timeZone: string) {
  const changes = [start];
  const offsets = [tzOffset(timeZone, start)];
  const hasChanged = (moment: Date) => tzOffset(timeZone, moment) !== offsets.at(-1);
  for (let moment = start; moment < end;) {
    moment = later(moment, hasChanged(later(moment, DAY)) ? 15 * MINUTE : DAY);
    if (!hasChanged(moment)) continue;
    changes.push(moment);
    offsets.push(tzOffset(timeZone, moment));
  }
  const minutes = sql`(${offsets}::int[])[width_bucket(${sql.ref(column)}, ${changes}::timestamptz[])]`;
  return sql`(${sql.ref(column)} at time zone interval '0' + make_interval(mins => ${minutes}))`;
}
