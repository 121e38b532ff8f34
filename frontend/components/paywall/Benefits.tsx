import { PLAN_LIMITS, type UpgradeReason } from '@mynah/core/plans';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import type { plans } from '@/locales/en/plans';
import { makeStyles, radius, space, tint } from '@/theme';

const BENEFITS: { name: keyof typeof plans.benefits; icon: LucideIcon; answers: UpgradeReason[] }[] = [
  { name: 'episodes', icon: AudioLines, answers: ['monthly_episodes'] },
  { name: 'scheduling', icon: CalendarClock, answers: ['scheduled_episodes'] },
  { name: 'ai', icon: Sparkles, answers: ['ai'] },
  { name: 'analytics', icon: ChartColumn, answers: ['advanced_analytics', 'analytics_days'] },
  { name: 'brand', icon: Palette, answers: ['plain_cover', 'custom_player', 'website_link'] },
  { name: 'private', icon: Lock, answers: ['private_podcasts'] },
  { name: 'team', icon: Users, answers: ['team'] },
];

/** What Pro adds, led by the benefit that answers `reason`. */
export function Benefits({ reason }: { reason?: UpgradeReason }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const wanted = BENEFITS.filter(({ answers }) => reason && answers.includes(reason));
  return (
    <View role="list">
      {[...new Set([...wanted, ...BENEFITS])].map((benefit) => (
        <View key={benefit.name} role="listitem" style={[styles.benefit, wanted.includes(benefit) && styles.wanted]}>
          <ListRow
            title={t(`plans.benefits.${benefit.name}.title`)}
            subtitle={t(`plans.benefits.${benefit.name}.detail`, { limits: PLAN_LIMITS })}
            leading={<IconDisc icon={benefit.icon} size={36} />}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  benefit: { paddingHorizontal: space.sm, borderWidth: 1, borderColor: 'transparent', borderRadius: radius.lg },
  wanted: { marginBottom: space.xs, borderColor: tint(colors.accent, 0.4), backgroundColor: tint(colors.accent, 0.06) },
}));
