import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer, MINI_PLAYER_ROOM } from '@/components/player/MiniPlayer';
import { PlaylistChoice } from '@/components/playlists/PlaylistChoice';
import { SocialPrompts } from '@/components/social/SocialPrompts';
import { Overlays } from '@/components/ui/Overlays';
import { BottomInsetContext } from '@/hooks/useBottomInset';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { usePlayer } from '@/stores/player';
import { makeStyles } from '@/theme';
import { BottomBar } from './BottomBar';
import { Sidebar } from './Sidebar';

const WITH_CONTROLS_ON_TOP = ['studio'];
const WITHOUT_SIDEBAR = ['sign-in'];
const WITHOUT_BAR = ['sign-in', 'studio', 'publish', 'now-playing', 'thread'];

/** What surrounds every screen: the sidebar on a desktop, the bottom bar on a phone, and the mini player. */
export function Shell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const desktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const [section] = useSegments();
  const hasBar = !desktop && !WITHOUT_BAR.includes(section);
  const episode = usePlayer((player) => player.episode);
  const hasPlayer = !useKeyboardShown() && !!episode && !WITHOUT_BAR.includes(section);
  const bottom = hasBar ? 0 : insets.bottom;
  return (
    <View style={[styles.shell, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {desktop && !WITHOUT_SIDEBAR.includes(section) && <Sidebar />}
      <View style={styles.fill}>
        <View role="main" style={styles.fill}>
          <BottomInsetContext value={bottom + (hasPlayer ? MINI_PLAYER_ROOM : 0)}>{children}</BottomInsetContext>
          {hasPlayer && <MiniPlayer episode={episode} bottom={bottom} />}
        </View>
        {hasBar && <BottomBar />}
        <Overlays lowToast={WITH_CONTROLS_ON_TOP.includes(section)} />
        <PlaylistChoice />
        <SocialPrompts />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
}));
