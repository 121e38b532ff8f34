import type { Podcast } from '@mynah/core/api/podcasts';
import { PLAN_LIMITS } from '@mynah/core/plans';
import Calendar from 'lucide-react-native/icons/calendar';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Period } from '@/hooks/useAnalytics';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { openPaywall } from '@/stores/paywall';
import { space } from '@/theme';
import { DatesForm, type Dates } from './DatesForm';

const DAYS = { '7d': 7, '30d': 30, '90d': 90, '365d': 365, all: Infinity, custom: 0 };
type Choice = keyof typeof DAYS;

interface Props {
  podcast: Podcast;
  period: Period;
  /** The days that are on screen. */
  shown?: Dates;
  onChange: (period: Period) => void;
}

export function PeriodChooser({ podcast, period, shown, onChange }: Props) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const [choosingDates, setChoosingDates] = useState(false);
  const mostDays = PLAN_LIMITS.analytics_days[podcast.plan];
  const isLocked = (choice: Choice) => DAYS[choice] > mostDays;
  const options = (Object.keys(DAYS) as Choice[])
    .filter((value) => podcast.role === 'owner' || !isLocked(value))
    .map((value) => ({
      value,
      label: t(`analytics.ranges.${value}`),
      ...(value === 'custom' && { icon: Calendar }),
      ...(isLocked(value) && { icon: Lock }),
    }));

  function choose(range: Choice) {
    if (isLocked(range)) openPaywall('analytics_days');
    else if (range === 'custom') setChoosingDates(true);
    else onChange({ range });
  }

  function chooseDates(dates: Dates) {
    setChoosingDates(false);
    onChange(dates);
  }

  return (
    <View style={!desktop && { width: '100%' }}>
      <ChipRow
        label={t('analytics.range')}
        options={options}
        value={(period.range ?? 'custom') as Choice}
        wrap={desktop}
        bleed={space.lg}
        onChange={choose}
      />
      <Sheet title={t('analytics.chooseDates')} open={choosingDates} onClose={() => setChoosingDates(false)}>
        <DatesForm initial={shown} mostDays={mostDays} onChoose={chooseDates} />
      </Sheet>
    </View>
  );
}
