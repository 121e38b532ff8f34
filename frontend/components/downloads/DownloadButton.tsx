import type { PlayableEpisode } from '@mynah/core/api/catalog';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useArrivedShare, useDownload } from '@/hooks/useDownload';
import { deleteDownloads, startDownloads } from '@/services/downloads/actions';
import { withAccount } from '@/services/sign-in';
import { confirm } from '@/stores/confirm';
import { useColors } from '@/theme';

const RETRY = { icon: CircleAlert, color: 'danger', text: 'common.retry', spoken: 'downloads.retry' } as const;

const LOOKS = {
  none: { icon: CircleArrowDown, color: 'secondary', text: 'downloads.download', spoken: 'downloads.start' },
  waiting: { icon: X, color: 'secondary', text: 'downloads.waiting', spoken: 'downloads.cancel' },
  done: { icon: CircleCheck, color: 'accent', text: 'downloads.downloaded', spoken: 'downloads.deleteOne' },
  failed: RETRY,
  gone: RETRY,
} as const;

/** One control that starts, cancels, retries or deletes, as the download stands. */
function useDownloadControl(episode: PlayableEpisode) {
  const { t } = useTranslation();
  const download = useDownload(episode.id);
  const share = useArrivedShare(episode.id);
  const { icon, color, text, spoken } = LOOKS[download?.status ?? 'none'];
  const { title } = episode;

  async function act() {
    if (download?.status === 'waiting') return deleteDownloads(download);
    if (download?.status !== 'done') return withAccount(() => void startDownloads(episode));
    const question = { title: t('downloads.deleteTitle'), message: t('downloads.deleteMessage', { title }) };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) deleteDownloads(download);
  }

  return {
    icon,
    color,
    text: share === undefined ? t(text) : t('downloads.percent', { share }),
    spoken: t(spoken, { title }),
    share: download?.status === 'waiting' ? (share ?? 0) : undefined,
    onPress: () => void act(),
  };
}

const RING = { cx: 12, cy: 12, r: 10, strokeWidth: 2, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

function Ring({ share }: { share: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={24} height={24}>
        <Circle {...RING} stroke={colors.border} />
        <Circle {...RING} stroke={colors.accent} strokeLinecap="round" strokeDasharray={[share * AROUND, AROUND]} />
      </Svg>
    </View>
  );
}

export function DownloadIcon({ episode }: { episode: PlayableEpisode }) {
  const { icon, color, spoken, share, onPress } = useDownloadControl(episode);
  return (
    <View style={styles.centred}>
      {share !== undefined && <Ring share={share} />}
      <IconButton icon={icon} iconSize={share === undefined ? 20 : 12} color={color} label={spoken} onPress={onPress} />
    </View>
  );
}

export function DownloadButton({ episode, style }: { episode: PlayableEpisode; style?: ButtonProps['style'] }) {
  const { icon, text, spoken, onPress } = useDownloadControl(episode);
  return <Button variant="secondary" icon={icon} label={text} aria-label={spoken} style={style} onPress={onPress} />;
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
