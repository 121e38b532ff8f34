import type { Show } from '@mynah/core/api/catalog';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';

export function ShowRow({ show }: { show: Show }) {
  const { t } = useTranslation();
  return (
    <Touchable role="link" aria-label={show.title} style={styles.row} onPress={() => router.push(`/show/${show.id}`)}>
      <Cover url={show.coverUrl} size={72} />
      <View style={styles.words}>
        <Text variant="overline" align="left" numberOfLines={1}>
          {t('catalog.show')} · {t(`categories.${show.category}`)}
        </Text>
        <Text variant="title" align="left" numberOfLines={2}>
          {show.title}
        </Text>
        <Text variant="summary" align="left" numberOfLines={1}>
          {[show.author, t('catalog.episodeCount', { count: show.episodeCount })].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    marginHorizontal: -space.sm,
    borderRadius: radius.lg,
  },
  words: { flex: 1, gap: 2 },
});
