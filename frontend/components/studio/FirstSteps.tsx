import AudioLines from 'lucide-react-native/icons/audio-lines';
import ListMusic from 'lucide-react-native/icons/list-music';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { layout, makeStyles, space } from '@/theme';

const STEPS = [
  { name: 'record', icon: Mic, color: 'danger' },
  { name: 'arrange', icon: ListMusic, color: 'music' },
  { name: 'merge', icon: AudioLines, color: 'accent' },
] as const;

const FULL_SIZE_HEIGHT = 640;

/** What the Studio shows until it has a voice. It is smaller in a low window, and above sounds that are already there. */
export function FirstSteps({ aboveSounds }: { aboveSounds: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const compact = useWindowDimensions().height < FULL_SIZE_HEIGHT || aboveSounds;
  return (
    <View style={[styles.page, compact && styles.compact, aboveSounds && styles.wide]}>
      <View style={styles.intro}>
        <Text variant={compact ? 'title' : 'hero'} role="heading" aria-level={2}>
          {t('studio.steps.title')}
        </Text>
        {!compact && <Text color="secondary">{t('studio.steps.note')}</Text>}
      </View>
      <View role="list">
        {STEPS.map(({ name, icon, color }, index) => (
          <View key={name} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <IconDisc icon={icon} color={color} size={compact ? 36 : 48} />
              {index < STEPS.length - 1 && <View style={styles.line} />}
            </View>
            <View style={[styles.words, { paddingBottom: compact ? space.md : space.xl }]}>
              <Text variant={compact ? 'strong' : 'title'}>{t(`studio.steps.${name}.title`)}</Text>
              <Text variant={compact ? 'summary' : 'body'} color="secondary">
                {t(`studio.steps.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.dialog,
    gap: space.xl,
    paddingHorizontal: space.md,
    paddingTop: space.xl,
  },
  wide: { maxWidth: '100%' },
  compact: { gap: space.md, paddingHorizontal: space.xs, paddingTop: space.sm },
  intro: { gap: space.sm },
  step: { flexDirection: 'row', gap: 14 },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 6, borderRadius: 1, backgroundColor: colors.border },
  words: { flex: 1, gap: 2 },
}));
