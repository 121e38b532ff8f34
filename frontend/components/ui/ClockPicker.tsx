import DateTimePicker from '@react-native-community/datetimepicker';
import { layout, useColors, useScheme } from '@/theme';
import { fromWallClock, toWallClock, type ClockPickerProps } from './wall-clock';

const place = { alignSelf: 'flex-start', minHeight: layout.target } as const;

/** The system's own picker for a day or a time. */
export function ClockPicker({ label, part, value, earliest, latest, onChange }: ClockPickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={part}
      display="compact"
      value={fromWallClock(value)}
      minimumDate={part === 'date' ? earliest : undefined}
      maximumDate={latest}
      accentColor={useColors().accent}
      themeVariant={useScheme()}
      style={place}
      onValueChange={(_, moment) => onChange(toWallClock(moment)[part])}
    />
  );
}
