import { isVoice, type Layer, type Segment } from '@mynah/core/arrangement/segment';
import { isHeard, keptMs, keptStretches, slotAlone, toEpisodeMs } from '@mynah/core/arrangement/timeline';
import { formatClock } from '@mynah/core/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ReorderHandle } from '@/components/ui/ReorderList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Waveform } from '@/components/ui/Waveform';
import { usePreviewState } from '@/hooks/usePreview';
import { radius, space } from '@/theme';
import type { Row } from './rows';
import { colorOf, formatLength, iconOf, titleOf } from './segment-look';
import { useStudio } from './studio-context';
import { UploadStatus } from './UploadStatus';

const UNMEASURED = { durationMs: 1, peaks: '' };

function LayerChip({ layer, host }: { layer: Layer; host: Segment }) {
  const { t } = useTranslation();
  const { openEditor } = useStudio();
  const { atMs } = layer.under;
  const name = titleOf(layer);
  const heard = isHeard(host, atMs);
  const time = formatClock(toEpisodeMs(slotAlone(host), atMs));
  return (
    <Touchable
      aria-label={t('studio.edit', { name })}
      feedback="fade"
      style={styles.chip}
      onPress={() => openEditor(layer.id)}
    >
      <Badge
        icon={iconOf(layer)}
        color={heard ? colorOf(layer) : 'secondary'}
        label={t(heard ? 'studio.layerAt' : 'studio.layerSilent', { name, time })}
      />
    </Touchable>
  );
}

/** The only part of the list that renders as the playhead moves. */
function PlayedWaveform({ segment, source, currentFromMs }: Row) {
  const progress = usePreviewState(useStudio().preview, ({ positionMs }) =>
    currentFromMs !== undefined && positionMs > currentFromMs
      ? (positionMs - currentFromMs) / keptMs(segment)
      : undefined,
  );
  return (
    <Waveform
      source={source ?? UNMEASURED}
      stretches={keptStretches(segment)}
      height={isVoice(segment) && source?.peaks ? 32 : 16}
      color={colorOf(segment)}
      progress={progress}
    />
  );
}

export function SegmentCard({ row, lifted }: { row: Row; lifted: boolean }) {
  const { segment, source, layers, currentFromMs } = row;
  const { t } = useTranslation();
  const { openEditor } = useStudio();
  const name = titleOf(segment);
  const color = colorOf(segment);
  return (
    <Card
      outline={lifted || currentFromMs !== undefined ? color : 'border'}
      style={[styles.card, lifted && styles.lifted]}
    >
      <View style={styles.content}>
        <Touchable
          aria-label={t('studio.edit', { name })}
          feedback="fade"
          style={[styles.face, layers.length > 0 && styles.aboveChips]}
          onPress={() => openEditor(segment.id)}
        >
          <View style={styles.heading}>
            <Icon icon={iconOf(segment)} size={15} color={color} />
            <Text variant="strong" align="left" numberOfLines={1} style={styles.content}>
              {name}
            </Text>
            <Text variant="summary" tabular>
              {formatLength(keptMs(segment))}
            </Text>
          </View>
          <PlayedWaveform {...row} />
        </Touchable>
        {layers.length > 0 && (
          <View style={styles.chips}>
            {layers.map((layer) => (
              <LayerChip key={layer.id} layer={layer} host={segment} />
            ))}
          </View>
        )}
        {source && <UploadStatus segment={segment} sourceId={source.id} style={styles.status} />}
      </View>
      <ReorderHandle name={name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  lifted: { boxShadow: '0 8px 24px #00000055' },
  content: { flex: 1 },
  // It reaches under the edge of the handle, so that its focus ring clears the length.
  face: {
    gap: 5,
    marginRight: -space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingTop: 9,
    paddingBottom: 11,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  aboveChips: { paddingBottom: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -2,
    paddingLeft: space.md,
    paddingBottom: 6,
  },
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -6,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.full,
    outlineOffset: -space.sm,
  },
  status: { paddingLeft: space.md, paddingBottom: 10 },
});
