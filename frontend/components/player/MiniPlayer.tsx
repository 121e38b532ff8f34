import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFault } from '@/hooks/usePlayer';
import { closePlayer } from '@/services/player/controls';
import { layout, makeStyles, radius, space, tint } from '@/theme';
import { HeardBar } from './HeardBar';
import { PlayDisc } from './PlayDisc';
import { Transport } from './Transport';
import { useWaitingText } from './useWaitingText';

const HEIGHT = 62;
const SKIPS_FROM_WIDTH = 560;

/** What it covers of the screen beneath it. */
export const MINI_PLAYER_ROOM = HEIGHT + space.sm;

/** Floats at the end of its parent, `bottom` points up. */
export function MiniPlayer({ episode, bottom }: { episode: PlayableEpisode; bottom: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasSkips = useWindowDimensions().width >= SKIPS_FROM_WIDTH;
  const fault = useFault(episode.id);
  const waiting = useWaitingText(episode.id);
  return (
    <View style={[styles.lane, { bottom: bottom + space.sm }]}>
      <View role="region" aria-label={t('player.player')} style={styles.player}>
        <Touchable
          aria-label={t('player.open', { title: episode.title })}
          feedback="fade"
          style={styles.open}
          onPress={() => router.push('/now-playing')}
        >
          <Cover url={episode.coverUrl} size={44} />
          <View style={styles.words}>
            <Text variant="strong" align="left" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {episode.title}
            </Text>
            <Text
              variant="caption"
              color={fault && 'danger'}
              aria-live="polite"
              align="left"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {fault ? t(`player.shortFaults.${fault}`) : (waiting ?? episode.showTitle)}
            </Text>
          </View>
        </Touchable>
        {hasSkips ? <Transport episode={episode} size={40} gap={space.xs} /> : <PlayDisc episode={episode} size={38} />}
        <IconButton icon={X} label={t('player.close')} onPress={closePlayer} />
        <View style={styles.line}>
          <HeardBar episode={episode} height={2} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  lane: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: layout.column - space.lg,
    height: HEIGHT,
    paddingRight: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: tint(colors.text, 0.08),
    backgroundColor: colors.raised,
    boxShadow: '0 6px 24px #00000033',
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.xl,
  },
  words: { flex: 1 },
  line: { position: 'absolute', left: radius.xl, right: radius.xl, bottom: -1, pointerEvents: 'none' },
}));
