import type { ShowDetails } from '@mynah/core/api/catalog';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Masthead } from '@/components/catalog/Masthead';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Prose } from '@/components/ui/Prose';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { languageName } from '@/utils/languages';
import { openLink } from '@/utils/links';
import { MessageCreatorButton } from './MessageCreatorButton';
import { SubscribeButtons } from './SubscribeButtons';

function WebsiteButton({ url }: { url: string }) {
  const { t } = useTranslation();
  const open = () => openLink(url);
  return <IconButton role="link" variant="raised" size={44} icon={Globe} label={t('catalog.website')} onPress={open} />;
}

export function ShowOverview({ show }: { show: ShowDetails }) {
  const { t } = useTranslation();
  return (
    <View style={styles.overview}>
      <Masthead coverUrl={show.coverUrl} overline={t(`categories.${show.category}`)} title={show.title}>
        {!!show.author && (
          <Text variant="strong" color="accent" align="left" numberOfLines={2}>
            {show.author}
          </Text>
        )}
        <View style={styles.badges}>
          <Badge label={languageName(show.language)} />
          {show.visibility === 'private' && <Badge icon={Lock} color="music" label={t('catalog.private')} />}
          {show.explicit && <Badge color="effects" label={t('catalog.explicit')} />}
        </View>
      </Masthead>
      <View style={styles.actions}>
        <SubscribeButtons show={show} style={styles.button} />
        <MessageCreatorButton show={show} style={styles.button} />
        {!!show.websiteUrl && <WebsiteButton url={show.websiteUrl} />}
      </View>
      {!!show.description && <Prose text={show.description} folded />}
      {show.episodeCount > 0 && (
        <View style={styles.count}>
          <SectionLabel title={t('catalog.episodeCount', { count: show.episodeCount })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, maxWidth: 460 },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
  count: { marginTop: space.sm },
});
