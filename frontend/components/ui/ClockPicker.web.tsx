import { space, useColors } from '@/theme';
import { fontFor } from '@/theme/fonts';
import { fieldBox } from './Input';
import { toWallClock, type ClockPickerProps } from './wall-clock';

export function ClockPicker({ label, part, value, earliest, latest, invalid, onChange }: ClockPickerProps) {
  const colors = useColors();
  return (
    <input
      type={part}
      aria-label={label}
      aria-invalid={invalid}
      required
      value={value[part]}
      {...(part === 'date' && {
        min: toWallClock(earliest).date,
        max: latest ? toWallClock(latest).date : '9999-12-31',
      })}
      onChange={({ target }) => onChange(target.value)}
      style={{
        ...fieldBox(colors),
        ...(invalid && { borderColor: colors.danger }),
        boxSizing: 'border-box',
        width: '100%',
        paddingInline: space.md,
        borderStyle: 'solid',
        fontFamily: fontFor(400).fontFamily,
        fontSize: 16,
        color: colors.text,
      }}
    />
  );
}
