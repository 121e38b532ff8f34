import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxBadge } from '@/components/messages/UnreadBadge';
import { SearchField } from '@/components/search/SearchField';
import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMyPodcasts } from '@/hooks/usePodcasts';
import { layout, makeStyles, radius, space } from '@/theme';
import { MESSAGES, PLACES, SEARCH, SETTINGS, usePlace, type Place } from './places';

function PlaceRow({ place }: { place: Place }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { active, link } = usePlace(place);
  const ink = active ? 'onAccent' : 'secondary';
  return (
    <Touchable {...link} style={[styles.row, active && styles.active]}>
      <Icon icon={place.icon} size={18} color={ink} />
      <Text weight={active ? 700 : 600} color={ink} style={styles.name}>
        {t(place.label)}
      </Text>
      {place === MESSAGES && <InboxBadge inverted={active} />}
    </Touchable>
  );
}

function SidebarSearch() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { link } = usePlace(SEARCH);
  const isOpen = usePathname() === SEARCH.href;
  return (
    <View style={styles.search}>
      <SearchField placeholder={t(SEARCH.label)} onSearch={isOpen ? undefined : link.onPress} />
    </View>
  );
}

function MyPodcasts() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { data: podcasts } = useMyPodcasts();
  const pathname = usePathname();
  if (!podcasts?.length) return null;
  return (
    <>
      <Text variant="section" style={styles.section}>
        {t('create.yourPodcasts')}
      </Text>
      {podcasts.map(({ id, title, coverUrl }) => (
        <Touchable
          key={id}
          role="link"
          style={[styles.row, pathname.startsWith(`/podcasts/${id}`) && styles.open]}
          onPress={() => router.navigate(`/podcasts/${id}`)}
        >
          <Cover url={coverUrl} size={36} />
          <Text variant="label" align="left" numberOfLines={1} style={styles.name}>
            {title}
          </Text>
        </Touchable>
      ))}
    </>
  );
}

export function Sidebar() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.brand}>
        <Mark size={32} />
        <Text variant="heading" size={22}>
          {t('common.appName')}
        </Text>
      </View>
      <SidebarSearch />
      <ScrollView contentContainerStyle={styles.rows}>
        {PLACES.filter((place) => place !== SEARCH).map((place) => (
          <PlaceRow key={place.href} place={place} />
        ))}
        <MyPodcasts />
      </ScrollView>
      <View style={styles.foot}>
        <PlaceRow place={SETTINGS} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: { width: layout.sidebar, borderRightWidth: 1, borderRightColor: colors.border },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.lg },
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  rows: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.md,
  },
  active: { backgroundColor: colors.accent },
  open: { backgroundColor: colors.raised },
  name: { flex: 1 },
  section: { marginTop: space.lg, marginBottom: space.xs, marginLeft: space.md },
  foot: { padding: space.lg },
}));
