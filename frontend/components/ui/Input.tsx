import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { layout, makeStyles, radius, space, useColors, type Colors } from '@/theme';
import { fontFor } from '@/theme/fonts';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  /** What a screen reader says. `TextField` also shows it. */
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, trailing, invalid, style, onFocus, onBlur, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, icon && styles.withIcon, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon icon={icon} size={18} color="faint" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.faint}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        // Browsers know only the older name of `submitBehavior`.
        blurOnSubmit={props.submitBehavior && props.submitBehavior === 'blurAndSubmit'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** The outline that every kind of field shares. */
export const fieldBox = (colors: Colors) =>
  ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.target,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  }) satisfies ViewStyle;

const useStyles = makeStyles((colors) => ({
  box: fieldBox(colors),
  withIcon: { paddingLeft: space.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...fontFor(400),
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    fontSize: 16,
    color: colors.text,
  },
  afterIcon: { paddingLeft: space.sm },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
}));
