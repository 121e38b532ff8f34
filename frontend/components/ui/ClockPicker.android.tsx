import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@/utils/format';
import { SelectButton } from './Select';
import { fromWallClock, toWallClock, type ClockPickerProps } from './wall-clock';

const FORMATS = { date: { dateStyle: 'medium' }, time: { timeStyle: 'short' } } as const;

export function ClockPicker({ label, part, value, earliest, latest, invalid, onChange }: ClockPickerProps) {
  const moment = fromWallClock(value);
  const open = () =>
    DateTimePickerAndroid.open({
      mode: part,
      value: moment,
      minimumDate: earliest,
      maximumDate: latest,
      onValueChange: (_, chosen) => onChange(toWallClock(chosen)[part]),
    });
  return <SelectButton label={label} text={formatDate(moment, FORMATS[part])} invalid={invalid} onPress={open} />;
}
