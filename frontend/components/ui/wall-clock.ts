import { lightFormat } from 'date-fns/lightFormat';

/** A date and a time of day in the device's zone, as 2027-01-31 and 18:30. In a browser, either can be empty. */
export type WallClock = Record<'date' | 'time', string>;

export const toWallClock = (moment: Date): WallClock => ({
  date: lightFormat(moment, 'yyyy-MM-dd'),
  time: lightFormat(moment, 'HH:mm'),
});

/** An invalid date if a part is missing. */
export const fromWallClock = ({ date, time }: WallClock) => new Date(`${date}T${time}:00`);

export interface ClockPickerProps {
  label: string;
  part: keyof WallClock;
  value: WallClock;
  /** The days that can be chosen. */
  earliest: Date;
  latest?: Date;
  invalid?: boolean;
  onChange: (text: string) => void;
}
