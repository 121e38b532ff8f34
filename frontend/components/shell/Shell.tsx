import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlays } from '@/components/ui/Overlays';
import { BottomInsetContext } from '@/hooks/useBottomInset';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { makeStyles } from '@/theme';
import { BottomBar } from './BottomBar';
import { Sidebar } from './Sidebar';

const WITHOUT_SIDEBAR = ['sign-in'];
const WITHOUT_BAR = ['sign-in', 'studio', 'publish'];

/** What surrounds every screen: the sidebar on a desktop, and the bottom bar on a phone. */
export function Shell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const desktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const [section] = useSegments();
  const hasBar = !desktop && !WITHOUT_BAR.includes(section);
  return (
    <View style={[styles.shell, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {desktop && !WITHOUT_SIDEBAR.includes(section) && <Sidebar />}
      <View style={styles.fill}>
        <View role="main" style={styles.fill}>
          <BottomInsetContext value={hasBar ? 0 : insets.bottom}>{children}</BottomInsetContext>
        </View>
        {hasBar && <BottomBar />}
        <Overlays />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
}));
