import { move } from '@mynah/core/arrangement/placing';
import { isBed, isVoice, type Arrangement, type Bed } from '@mynah/core/arrangement/segment';
import { wordAt } from '@mynah/core/arrangement/timeline';
import type { Sources } from '@mynah/core/audio/source';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ReorderList, useIsLifted } from '@/components/ui/ReorderList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreviewState } from '@/hooks/usePreview';
import { radius, space, useColors } from '@/theme';
import { FirstSteps } from './FirstSteps';
import { RecentlyRemoved } from './RecentlyRemoved';
import { isSameRow, rowsOf, type Row } from './rows';
import { colorOf, iconOf, titleOf } from './segment-look';
import { SegmentCard } from './SegmentCard';
import { useStudio } from './studio-context';

function BedLine({ bed, says }: { bed: Bed; says: 'bedUnderOne' | 'bedUnderSeveral' | 'bedWaiting' }) {
  const { t } = useTranslation();
  const { openEditor } = useStudio();
  const color = colorOf(bed);
  return (
    <Touchable feedback="fade" style={styles.bed} onPress={() => openEditor(bed.id)}>
      <Icon icon={iconOf(bed)} size={14} color={color} />
      <Text variant="pill" color={color} align="left" style={styles.bedWords}>
        {t(`studio.${says}`, { name: titleOf(bed) })}
      </Text>
      <Icon icon={SlidersHorizontal} size={16} color={color} />
    </Touchable>
  );
}

const SegmentRow = memo(
  function SegmentRow({ row }: { row: Row }) {
    const colors = useColors();
    const lifted = useIsLifted();
    const [railed] = row.beds;
    return (
      <View style={[styles.row, railed && styles.indented]}>
        {railed && !lifted && (
          <View
            style={[
              styles.rail,
              row.continuing.length > 0 && styles.onward,
              { backgroundColor: colors[colorOf(railed)] },
            ]}
          />
        )}
        <View style={lifted && styles.unseen}>
          {row.starting.map((bed) => (
            <BedLine key={bed.id} bed={bed} says={row.continuing.includes(bed) ? 'bedUnderSeveral' : 'bedUnderOne'} />
          ))}
        </View>
        <SegmentCard row={row} lifted={lifted} />
      </View>
    );
  },
  (before, after) => isSameRow(before.row, after.row),
);

const keyOf = (row: Row) => row.segment.id;
const renderRow = (row: Row) => <SegmentRow row={row} />;

interface Props {
  segments: Arrangement;
  sources: Sources;
  /** The segment whose editor is open. */
  openId: string | undefined;
  /** The take or import that came in last. */
  addedId: string | undefined;
}

export const SegmentList = memo(function SegmentList({ segments, sources, openId, addedId }: Props) {
  const { edit, preview } = useStudio();
  const currentId = usePreviewState(preview, ({ positionMs }) =>
    positionMs > 0 ? wordAt(segments, positionMs)?.segmentId : undefined,
  );
  const rows = rowsOf(segments, sources, currentId ?? openId);
  const waitingBeds = segments.filter(isBed).filter((bed) => !rows.some(({ beds }) => beds.includes(bed)));
  const onMove = useCallback((id: string, toIndex: number) => edit((all) => move(all, id, toIndex)), [edit]);
  return (
    <ReorderList
      items={rows}
      keyOf={keyOf}
      renderItem={renderRow}
      onMove={onMove}
      reveal={addedId}
      header={segments.some(isVoice) ? undefined : <FirstSteps aboveSounds={segments.length > 0} />}
      footer={
        <>
          {waitingBeds.map((bed) => (
            <BedLine key={bed.id} bed={bed} says="bedWaiting" />
          ))}
          <RecentlyRemoved />
        </>
      }
      contentStyle={[styles.content, segments.length === 0 && styles.centred]}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.sm },
  centred: { justifyContent: 'center' },
  row: { paddingBottom: space.sm },
  indented: { paddingLeft: space.md },
  rail: { position: 'absolute', left: 0, top: 0, bottom: space.sm, width: 3, borderRadius: 2 },
  onward: { bottom: -3 },
  unseen: { opacity: 0 },
  bed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -space.sm,
    marginBottom: -space.xs,
    paddingRight: 15,
    paddingBottom: space.xs,
    borderRadius: radius.md,
    marginLeft: -10,
    paddingLeft: 10,
    outlineOffset: -6,
  },
  bedWords: { flex: 1, paddingTop: space.sm, paddingBottom: 6 },
});
