import { useId, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { layout, makeStyles, tint } from '@/theme';
import { isStrayTap } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** How hovering and pressing show. By default a filled shape fades, and a bare one gets a wash behind it. */
  feedback?: 'fade' | 'wash';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** In a browser only buttons get their keys for free. A link needs Enter, and a switch, tab or option the space bar. */
const pressedByKey = (key: string, onPress?: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== key || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.();
  },
});

/** The base of all that can be pressed: at least 44 points each way, with hover, pressed and disabled looks. */
export function Touchable({ role = 'button', feedback, style, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  const id = useId();
  const fades = feedback ? feedback === 'fade' : StyleSheet.flatten(style)?.backgroundColor !== undefined;
  const needsKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      role={role}
      onPress={onPress && ((press) => isStrayTap(id, press) || onPress())}
      {...(needsKey && (pressedByKey(role === 'link' ? 'Enter' : ' ', onPress) as object))}
      {...props}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && (fades ? styles.hoverFade : styles.hoverWash),
        pressed && (fades ? styles.pressFade : styles.pressWash),
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minWidth: layout.target, minHeight: layout.target, userSelect: 'none' },
  // Fading into a white page would take a label under AA contrast.
  hoverFade: { filter: 'brightness(0.94)' },
  pressFade: { opacity: 0.7 },
  hoverWash: { backgroundColor: tint(colors.text, 0.04) },
  pressWash: { backgroundColor: tint(colors.text, 0.1) },
  disabled: { opacity: 0.4 },
}));
