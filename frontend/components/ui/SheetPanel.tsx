import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGlide } from '@/hooks/useGlide';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { layout, makeStyles, motion, radius, space } from '@/theme';
import { wrapEmail } from '@/utils/people';
import { isStrayTap, type Press } from './double-tap';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  /** For a question, whose verb comes last in some languages. Any other title is cut after two lines. */
  wholeTitle?: boolean;
  onClose: () => void;
  /** Takes most of the height, and leaves padding and scrolling to the children: for a long list. */
  tall?: boolean;
  /** For a sheet of several steps: each starts afresh, from the top, with the focus on its title. The first is 1. */
  step?: number;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The backdrop is no `Touchable`, which would take the sheet's first focus. */
function onBackdropPress(close: () => void): object {
  const onPress = (press: Press) => isStrayTap('backdrop', press) || close();
  return Platform.OS === 'web'
    ? { onClick: onPress }
    : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
}

/** The button that led to a step is gone with the step before, so the keyboard and a screen reader go to the title. */
function useStepFocus(step = 1) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!ref.current) return;
    if (Platform.OS === 'web') ref.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, [step]);
  return step > 1 && { ref, tabIndex: -1 };
}

export function SheetPanel({ title, wholeTitle, onClose, tall, step, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const stepFocus = useStepFocus(step);
  const opacity = useGlide(1, { from: 0, duration: motion.normal });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [desktop ? 12 : 120, 0] });
  const shape = desktop ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom }];
  return (
    <Animated.View style={[styles.stage, desktop && styles.centred, { opacity, paddingTop: insets.top + space.xxl }]}>
      <View style={StyleSheet.absoluteFill} {...onBackdropPress(onClose)} />
      <Animated.View style={[styles.panel, shape, tall && styles.tall, { transform: [{ translateY }] }]}>
        <View style={styles.top}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            numberOfLines={wholeTitle ? undefined : 2}
            style={styles.title}
            {...stepFocus}
          >
            {wrapEmail(title)}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView
            key={step}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', paddingBottom: space.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  sheet: { maxWidth: 560, borderBottomWidth: 0, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  dialog: { maxWidth: layout.dialog, borderRadius: radius.xl },
  tall: { height: 640 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1, minWidth: 0, marginVertical: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
}));
