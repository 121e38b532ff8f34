import Code from 'lucide-react-native/icons/code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { radius, space } from '@/theme';
import { copyText } from '@/utils/clipboard';
import { EmbedFrame } from './EmbedFrame';
import { EpisodeChoice } from './EpisodeChoice';
import { OwnColors } from './OwnColors';
import type { TabProps } from './tab-props';

const THEMES = ['auto', 'light', 'dark'] as const;

/** The player alone, or with room for three episodes and a glimpse of the next. */
const HEIGHTS = { episode: 160, show: 320 };

export function EmbedBuilder({ podcast, reach }: TabProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [episodeId, setEpisodeId] = useState('');
  const [theme, setTheme] = useState<(typeof THEMES)[number]>('auto');
  const { embedUrl, playerColors } = reach;

  const url =
    embedUrl + (episodeId && `/episodes/${episodeId}`) + (playerColors || theme === 'auto' ? '' : `?theme=${theme}`);
  const height = HEIGHTS[episodeId ? 'episode' : 'show'];
  const title = t('distribution.embed.frame');
  const code = `<iframe src="${url}" title="${title}" width="100%" height="${height}" loading="lazy" style="border:0;border-radius:${radius.lg}px"></iframe>`;
  return (
    <View style={styles.builder}>
      <SectionLabel title={t('distribution.embed.title')} />
      <EpisodeChoice podcastId={podcast.id} value={episodeId} onChange={setEpisodeId} />
      {online ? (
        <View style={[styles.preview, { height }]}>
          <EmbedFrame key={JSON.stringify([url, playerColors])} url={url} title={title} />
        </View>
      ) : (
        <Notice color="effects" icon={WifiOff} message={t('distribution.embed.unreachable')} />
      )}
      {!playerColors && (
        <Segmented
          label={t('distribution.embed.theme')}
          options={THEMES.map((value) => ({ value, label: t(`distribution.embed.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      )}
      <OwnColors podcast={podcast} reach={reach} />
      <Field label={t('distribution.embed.code')} hint={t('distribution.embed.codeHint')}>
        <Card>
          <Text variant="caption" selectable style={styles.code}>
            {code}
          </Text>
        </Card>
      </Field>
      <MainButton icon={Code} label={t('distribution.embed.copy')} onPress={() => void copyText(code)} />
    </View>
  );
}

const styles = StyleSheet.create({
  builder: { gap: space.md },
  preview: { overflow: 'hidden', borderRadius: radius.lg },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
