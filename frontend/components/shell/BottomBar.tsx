import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxBadge } from '@/components/messages/UnreadBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space } from '@/theme';
import { MESSAGES, PLACES, usePlace, type Place } from './places';

function Tab({ place }: { place: Place }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { active, link } = usePlace(place);
  return (
    <Touchable {...link} style={[styles.tab, active && styles.active]}>
      <Icon icon={place.icon} size={22} color={active ? 'accent' : 'faint'} />
      <Text
        size={11}
        weight={active ? 700 : 600}
        color={active ? 'text' : 'faint'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(place.label)}
      </Text>
      {place === MESSAGES && <InboxBadge style={styles.badge} />}
    </Touchable>
  );
}

export function BottomBar() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(bottom, space.xs) }]}>
      {PLACES.map((place) => (
        <Tab key={place.href} place={place} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    padding: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: {
    flex: 1,
    maxWidth: 112,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.full,
  },
  badge: { position: 'absolute', top: 1, left: '50%', marginLeft: space.xs },
  active: { backgroundColor: colors.raised },
}));
