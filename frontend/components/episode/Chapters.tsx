import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { formatClock } from '@mynah/core/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useChapter } from '@/hooks/usePlayer';
import { playEpisode } from '@/services/player/controls';

const MOST_WHEN_FOLDED = 6;

export function Chapters({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const [folded, setFolded] = useState(true);
  const current = useChapter(episode);
  const { chapters } = episode;
  if (chapters.length === 0) return null;
  const toggle = { label: t(folded ? 'catalog.seeAll' : 'catalog.less'), onPress: () => setFolded(!folded) };
  return (
    <View>
      <SectionLabel title={t('player.chapters')} action={chapters.length > MOST_WHEN_FOLDED ? toggle : undefined} />
      {chapters.slice(0, folded ? MOST_WHEN_FOLDED : undefined).map((chapter, index) => (
        <ListRow
          key={chapter.startMs}
          title={chapter.title}
          color={chapter === current ? 'accent' : undefined}
          aria-current={chapter === current}
          accessibilityState={{ selected: chapter === current }}
          divided={index > 0}
          trailing={
            <Text variant="pill" color={chapter === current ? 'accent' : 'faint'} tabular>
              {formatClock(chapter.startMs)}
            </Text>
          }
          onPress={() => playEpisode(episode, { atMs: chapter.startMs })}
        />
      ))}
    </View>
  );
}
