import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';
import { formatAgo } from '@/utils/format';

interface Props {
  href: Href;
  title: string;
  editedAt: string | number;
  /** Said in place of when it was edited. */
  note?: string;
  menu: ReactNode;
  /** Badges and other facts. */
  children: ReactNode;
}

/** A row of a creator's episode list. */
export function EpisodeLinkRow({ href, title, editedAt, note, menu, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable role="link" style={styles.link} onPress={() => router.push(href)}>
        <Text variant="title" align="left" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.facts}>
          {children}
          <Text variant="caption">{note ?? t('podcast.edited', { when: formatAgo(editedAt) })}</Text>
        </View>
      </Touchable>
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  link: { flex: 1, gap: 6, paddingHorizontal: space.sm, paddingVertical: space.md, borderRadius: radius.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
});
