import type { Episode } from '@mynah/core/api/episodes';
import { scheduleProblem } from '@mynah/core/publishing';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isValid } from 'date-fns/isValid';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { ClockPicker } from '@/components/ui/ClockPicker';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { fromWallClock, toWallClock, type WallClock } from '@/components/ui/wall-clock';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { formatDate } from '@/utils/format';
import { STATUS_LOOKS } from './status-looks';

const MORNING = '08:00';
const SUGGESTIONS = ['soon', 'tomorrow', 'nextWeek'] as const;
const IN_FULL: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

function suggestTimes(now = new Date()): Record<(typeof SUGGESTIONS)[number], WallClock> {
  return {
    soon: toWallClock(roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 })),
    tomorrow: { ...toWallClock(addDays(now, 1)), time: MORNING },
    nextWeek: { ...toWallClock(addDays(now, 7)), time: MORNING },
  };
}

interface FormProps {
  episode: Episode;
  busy: boolean;
  /** Why the last try was refused. */
  error?: string;
  onEdit: () => void;
  onSchedule: (at: Date) => void;
}

function ScheduleForm({ episode: { status, scheduledAt }, busy, error, onEdit, onSchedule }: FormProps) {
  const { t } = useTranslation();
  const [suggested] = useState(() => suggestTimes());
  const [when, setWhen] = useState(status === 'scheduled' ? toWallClock(new Date(scheduledAt!)) : suggested.tomorrow);
  const [fault, setFault] = useState<string>();
  const moment = fromWallClock(when);

  function choose(change: Partial<WallClock>) {
    setWhen({ ...when, ...change });
    setFault(undefined);
    onEdit();
  }

  function submit() {
    if (!isValid(moment)) return setFault(t('publish.chooseTime'));
    const code = scheduleProblem(status, moment, new Date());
    if (code) setFault(errorMessage({ code }));
    else onSchedule(moment);
  }

  return (
    <>
      <ChipRow
        wrap
        label={t('publish.suggestions')}
        options={SUGGESTIONS.map((value) => ({ value, label: t(`publish.suggested.${value}`) }))}
        value={SUGGESTIONS.find((name) => fromWallClock(suggested[name]).getTime() === moment.getTime())}
        onChange={(name) => choose(suggested[name])}
      />
      <View style={styles.parts}>
        {(['date', 'time'] as const).map((part) => (
          <View key={part} style={styles[part]}>
            <Field label={t(`publish.${part}`)}>
              <ClockPicker
                label={t(`publish.${part}`)}
                part={part}
                value={when}
                earliest={startOfToday()}
                invalid={fault !== undefined}
                onChange={(text) => choose({ [part]: text })}
              />
            </Field>
          </View>
        ))}
      </View>
      <Notice message={fault ?? error} />
      {!fault && !error && isValid(moment) && (
        <Notice {...STATUS_LOOKS.scheduled} message={t('publish.goesOut', { when: formatDate(moment, IN_FULL) })} />
      )}
      <Button label={t('publish.confirmSchedule')} loading={busy} onPress={submit} />
    </>
  );
}

export function ScheduleSheet({ open, onClose, ...form }: FormProps & { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('publish.scheduleTitle')} open={open} onClose={onClose}>
      <ScheduleForm {...form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  date: { flexGrow: 1, flexBasis: 168 },
  time: { flexGrow: 1, flexBasis: 136 },
});
