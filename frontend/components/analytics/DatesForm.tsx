import { endOfToday } from 'date-fns/endOfToday';
import { startOfToday } from 'date-fns/startOfToday';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ClockPicker } from '@/components/ui/ClockPicker';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { toWallClock } from '@/components/ui/wall-clock';
import { space } from '@/theme';
import { formatDate } from '@/utils/format';

export type Dates = Record<'from' | 'to', string>;

const ENDS = ['from', 'to'] as const;
const TEN_YEARS = 3653;

interface Props {
  initial?: Dates;
  /** How far back the plan reaches. */
  mostDays: number;
  onChoose: (dates: Dates) => void;
}

export function DatesForm({ initial, mostDays, onChoose }: Props) {
  const { t } = useTranslation();
  const limits = { earliest: subDays(startOfToday(), Math.min(mostDays, TEN_YEARS) - 1), latest: endOfToday() };
  const today = toWallClock(limits.latest).date;
  const [dates, setDates] = useState({ from: initial?.from ?? today, to: initial?.to ?? today });
  const [tried, setTried] = useState(false);
  const outOfReach = ENDS.filter((end) => dates[end] < toWallClock(limits.earliest).date || dates[end] > today);
  const wrong = outOfReach.length === 0 && dates.from > dates.to ? ENDS : outOfReach;
  const isRight = wrong.length === 0;
  const invalid = tried && !isRight;
  return (
    <>
      <View style={styles.ends}>
        {ENDS.map((end) => (
          <View key={end} style={styles.end}>
            <Field label={t(`analytics.${end}`)}>
              <ClockPicker
                {...limits}
                label={t(`analytics.${end}`)}
                part="date"
                value={{ date: dates[end], time: '12:00' }}
                invalid={tried && wrong.includes(end)}
                onChange={(date) => setDates({ ...dates, [end]: date })}
              />
            </Field>
          </View>
        ))}
      </View>
      {invalid && <Notice message={t('analytics.badDates', { earliest: formatDate(limits.earliest) })} />}
      <Button label={t('analytics.show')} onPress={() => (isRight ? onChoose(dates) : setTried(true))} />
    </>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  end: { flexGrow: 1, flexBasis: 168 },
});
