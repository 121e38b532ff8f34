import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGlide } from '@/hooks/useGlide';
import { hideToast, type Toast } from '@/stores/toast';
import { layout, makeStyles, radius, space } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const BRIEF_MS = 3000;
const LONG_MS = 7000;
const ABOVE_BUTTONS = 96;

/** Shown by `toast()`. Unless `low`, it sits under the header, where neither a keyboard nor a screen's main buttons are. */
export function ToastView({ toast, low }: { toast: Toast; low?: boolean }) {
  const { message, failed, action } = toast;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const place = low ? { bottom: bottom + ABOVE_BUTTONS } : { top: top + layout.header + space.sm };
  const opacity = useGlide(1, { from: 0 });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.failed || toast.action ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View style={[styles.lane, place, { opacity }]}>
      <View role="alert" style={styles.toast}>
        <View style={styles.words}>
          <Icon icon={failed ? CircleAlert : CircleCheck} size={18} color={failed ? 'danger' : 'accent'} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  lane: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px #00000033',
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: layout.dialog,
    padding: space.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
