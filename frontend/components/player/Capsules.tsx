import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { formatClock } from '@mynah/core/clock';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet, type ChoiceProps } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChapter } from '@/hooks/usePlayer';
import { playEpisode, setSleep, setSpeed } from '@/services/player/controls';
import { SLEEP_MINUTES, type SleepSetting } from '@/services/player/sleep';
import { SPEEDS, useListening } from '@/stores/listening';
import { usePlayer } from '@/stores/player';
import { makeStyles, radius, space } from '@/theme';

interface CapsuleProps<Value> extends ChoiceProps<Value> {
  icon: LucideIcon;
  text?: string;
  spoken: string;
  active?: boolean;
}

function Capsule<Value extends string | number>({ icon, text, spoken, active, ...choice }: CapsuleProps<Value>) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const ink = active ? 'accent' : 'text';
  return (
    <>
      <Touchable
        aria-label={spoken}
        style={[styles.capsule, !!text && styles.wide, active && styles.active]}
        onPress={() => setOpen(true)}
      >
        <Icon icon={icon} size={16} color={ink} />
        {!!text && (
          <Text size={13} weight={700} color={ink} tabular>
            {text}
          </Text>
        )}
      </Touchable>
      <OptionSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

function SpeedCapsule() {
  const { t } = useTranslation();
  const speed = useListening((listening) => listening.speed);
  const text = t('player.times', { speed });
  return (
    <Capsule
      icon={Gauge}
      text={text}
      spoken={t('player.speedIs', { speed: text })}
      active={speed !== 1}
      label={t('player.speed')}
      options={SPEEDS.map((value) => ({ value, label: t('player.times', { speed: value }) }))}
      value={speed}
      onChange={setSpeed}
    />
  );
}

function SleepCapsule() {
  const { t } = useTranslation();
  const setting = usePlayer(({ sleep }) => sleep?.setting ?? 'off');
  const left = usePlayer(
    ({ sleep }) => sleep && (sleep.setting === 'episode' ? t('player.atEnd') : formatClock(sleep.leftMs + 999)),
  );
  return (
    <Capsule<SleepSetting>
      icon={Moon}
      text={left ?? t('player.sleep')}
      spoken={t('player.sleepTimerIs', { setting: left ?? t('player.sleepOff') })}
      active={setting !== 'off'}
      label={t('player.sleepTimer')}
      options={[
        { value: 'off', label: t('player.sleepOff') },
        ...SLEEP_MINUTES.map((count) => ({ value: count, label: t('player.minutes', { count }) })),
        { value: 'episode', label: t('player.endOfEpisode') },
      ]}
      value={setting}
      onChange={setSleep}
    />
  );
}

function ChaptersCapsule({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const current = useChapter(episode);
  return (
    <Capsule
      icon={List}
      spoken={t('player.chapters')}
      label={t('player.chapters')}
      options={episode.chapters.map(({ title, startMs }) => ({
        value: startMs,
        label: title,
        detail: formatClock(startMs),
      }))}
      value={current?.startMs}
      onChange={(atMs) => playEpisode(episode, { atMs })}
    />
  );
}

/** Speed and the sleep timer, and the chapters of an episode if one is given. */
export function Capsules({ chaptersOf }: { chaptersOf?: PlayableEpisode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SpeedCapsule />
      <SleepCapsule />
      {!!chaptersOf?.chapters.length && <ChaptersCapsule episode={chaptersOf} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm, marginHorizontal: -space.md },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: { minWidth: 80 },
  active: { borderColor: colors.accent },
}));
