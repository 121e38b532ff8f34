import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext, useBottomInset } from '@/hooks/useBottomInset';
import { usePageTitle } from '@/hooks/usePageTitle';
import { layout, makeStyles, space } from '@/theme';
import { goBack } from '@/utils/navigation';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface Props extends HeaderProps {
  /** Shows Back, and names where it leads when the screen was opened by a link or a reload. */
  back?: Href;
  /** For a screen that draws its own header, or one for each pane. */
  headerless?: boolean;
  /** False gives the children the whole area with no padding: for a list, or panes. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content style of a screen's scroller: a centred column that scrolls clear of whatever covers the bottom. */
export function useColumnStyle(): ViewStyle {
  const paddingBottom = useBottomInset() + space.lg;
  return { flexGrow: 1, width: '100%', maxWidth: layout.column, alignSelf: 'center', padding: space.lg, paddingBottom };
}

/** What a screen scrolls by default. */
export function Column({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[useColumnStyle(), { gap: space.xl }]}>
      {children}
    </ScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      <View style={styles.footerColumn}>{children}</View>
    </View>
  );
}

/** The frame of every route: safe areas, keyboard, header, page title and the offline banner. */
export function Screen({ back, headerless, scroll = true, footer, children, ...header }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  usePageTitle(header.title);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {!headerless && <Header onExit={back ? () => goBack(back) : undefined} {...header} />}
      <OfflineBanner />
      <BottomInsetContext value={footer ? 0 : bottom}>
        <View style={styles.body}>{scroll ? <Column>{children}</Column> : children}</View>
      </BottomInsetContext>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.bar },
  footerColumn: {
    width: '100%',
    maxWidth: layout.column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
