import type { Sources } from '@mynah/core/audio/source';
import { formatClock } from '@mynah/core/clock';
import type { MixPlan } from '@mynah/core/mix/plan';
import { clamp } from '@mynah/core/numbers';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { usePreviewState } from '@/hooks/usePreview';
import { useWidth } from '@/hooks/useWidth';
import { makeStyles, space } from '@/theme';
import { adjustable } from './adjustable';
import { Lanes } from './Lanes';
import { PlayButton } from './PlayButton';
import { formatLength } from './segment-look';
import { useStudio } from './studio-context';

const KEY_STEP_MS = 5000;

function Scrubber({ durationMs, width, children }: { durationMs: number; width: number; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { preview } = useStudio();
  const x = usePreviewState(preview, ({ positionMs }) => Math.round(Math.min(positionMs / durationMs, 1) * width));
  const valueMs = usePreviewState(preview, ({ positionMs }) => Math.floor(positionMs / 1000) * 1000);
  const seek = (ms: number) => preview.seek(clamp(Math.round(ms), 0, durationMs));
  const scrub = (event: { x: number }) => seek((event.x / width) * durationMs);
  const slider = adjustable({
    label: t('studio.position'),
    valueMs,
    maxMs: durationMs,
    valueText: t('studio.positionOf', { position: formatClock(valueMs), length: formatLength(durationMs) }),
    onStep: (steps) => seek(preview.positionMs + steps * KEY_STEP_MS),
  });
  return (
    <GestureDetector gesture={Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrub).onUpdate(scrub)}>
      <View {...slider} style={styles.scrubber}>
        {children}
        <View style={[styles.playhead, { transform: [{ translateX: x }] }]} />
      </View>
    </GestureDetector>
  );
}

function Times({ durationMs, onRecordAt }: { durationMs: number; onRecordAt: (episodeMs: number) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { preview } = useStudio();
  const position = usePreviewState(preview, ({ positionMs }) =>
    positionMs < durationMs ? formatClock(positionMs) : formatLength(durationMs),
  );
  const waiting = usePreviewState(preview, ({ status }) => status === 'waiting');
  const restsInside = usePreviewState(
    preview,
    ({ status, positionMs }) => status === 'paused' && positionMs > 0 && positionMs < durationMs,
  );
  return (
    <View style={styles.times}>
      <Text variant="pill" tabular>
        {position}
      </Text>
      {waiting && <Text variant="caption">{t('common.loading')}</Text>}
      {restsInside && (
        <Touchable feedback="fade" style={styles.recordHere} onPress={() => onRecordAt(preview.positionMs)}>
          <Icon icon={Mic} size={13} color="danger" />
          <Text variant="pill" color="secondary">
            {t('studio.recordHere')}
          </Text>
        </Touchable>
      )}
      <Text variant="caption" tabular>
        {formatLength(durationMs)}
      </Text>
    </View>
  );
}

interface Props {
  plan: MixPlan;
  sources: Sources;
  onRecordAt: (episodeMs: number) => void;
}

/** The whole episode at a glance, with the preview's controls. */
export function Overview({ plan, sources, onRecordAt }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { preview } = useStudio();
  const playing = usePreviewState(preview, ({ status }) => status !== 'paused');
  const { width, onLayout } = useWidth();
  return (
    <Card style={styles.card}>
      <PlayButton label={t('studio.playEpisode')} playing={playing} size={48} onPress={() => preview.toggle()} />
      <View style={styles.timeline} onLayout={onLayout}>
        <Scrubber durationMs={plan.durationMs} width={width}>
          <Lanes plan={plan} sources={sources} width={width} detailed={useIsDesktop()} />
        </Scrubber>
        <Times durationMs={plan.durationMs} onRecordAt={onRecordAt} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingTop: 7, paddingBottom: 10 },
  timeline: { flex: 1, gap: 2 },
  scrubber: { paddingVertical: 5, cursor: 'pointer' },
  playhead: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, backgroundColor: colors.text },
  times: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  // The target reaches down past the card's edge, clear of the lanes.
  recordHere: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -6,
    marginBottom: -22,
    paddingBottom: 16,
    paddingHorizontal: space.sm,
  },
}));
