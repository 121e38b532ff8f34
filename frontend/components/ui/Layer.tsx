import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useBackCloses } from '@/hooks/useBackCloses';
import { BottomInsetContext } from '@/hooks/useBottomInset';
import { SetAsideContext, useSetAside } from '@/hooks/useKeptThroughSignIn';
import { useSignInDue } from '@/hooks/useSignInDue';
import { holdBrowserBack } from '@/utils/browser-back';
import { FocusReturn } from './FocusReturn';
import { GestureRoot } from './GestureRoot';
import { createStack } from './stack';

const useIsTopmost = createStack();

export interface LayerProps {
  title: string;
  open: boolean;
  /** The user asked to leave: by a button, the backdrop, Escape or Back. */
  onClose: () => void;
  /** The layer has gone. iOS can present the next sheet or picker only from then on. */
  onClosed?: () => void;
  /** It has an entry in the browser's history, as a screen does. Not for one that leads to another screen. */
  inHistory?: boolean;
  children: ReactNode;
}

/** What sheets and dialogs are built on: a window above the app that holds the focus and avoids the keyboard. */
export function Layer({ title, open, onClose, onClosed, inHistory = false, children }: LayerProps) {
  const wasOpen = useRef(open);
  const reportClosed = useEffectEvent(() => onClosed?.());
  // Android's modal has no dismiss event.
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpen.current && !open) reportClosed();
    wasOpen.current = open;
  }, [open]);

  // Sign in is a screen, and so lies under every layer. They make way, and return after it.
  const shown = !useSignInDue() && open;
  const setAside = useSetAside(open);
  const close = useEffectEvent(onClose);
  const holdsBack = shown && !inHistory;
  useEffect(() => (holdsBack ? holdBrowserBack(() => close()) : undefined), [holdsBack]);
  useBackCloses(open && inHistory, onClose);
  // A phone hides a covered window from screen readers by itself.
  const hidden = !useIsTopmost(shown) && shown && Platform.OS === 'web';

  return (
    <Modal
      aria-label={title}
      aria-hidden={hidden}
      visible={shown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <FocusReturn />
      <GestureRoot style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <BottomInsetContext value={0}>
            <SetAsideContext value={setAside}>{children}</SetAsideContext>
          </BottomInsetContext>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
