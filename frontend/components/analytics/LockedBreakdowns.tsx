import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Podcast from 'lucide-react-native/icons/podcast';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { openPaywall } from '@/stores/paywall';
import { space } from '@/theme';

const BREAKDOWNS = [
  ['hour', Clock],
  ['weekday', CalendarDays],
  ['country', Globe],
  ['platform', Podcast],
  ['device', Smartphone],
  ['topEpisodes', Trophy],
] as const;

export function LockedBreakdowns({ isOwner }: { isOwner: boolean }) {
  const { t } = useTranslation();
  const upgrade = { label: t('plans.seePro'), onPress: () => openPaywall('advanced_analytics') };
  return (
    <Card>
      <EmptyState
        icon={Lock}
        title={t('analytics.locked')}
        message={t(isOwner ? 'analytics.lockedMessage' : 'analytics.lockedForTeam')}
        action={isOwner ? upgrade : undefined}
      />
      <View style={styles.badges}>
        {BREAKDOWNS.map(([name, icon]) => (
          <Badge key={name} icon={icon} label={t(`analytics.${name}`)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6, marginBottom: space.lg },
});
