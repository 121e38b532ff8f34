import { sequenceOf, type Arrangement } from '@mynah/core/arrangement/segment';
import { wordAt } from '@mynah/core/arrangement/timeline';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LevelRows } from '@/components/studio/editor/LevelRows';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { usePreview, usePreviewState } from '@/hooks/usePreview';
import { allSources } from '@/services/drafts/sources';
import { auditionOf, type Audition } from '@/services/sounds/audition';
import { labelOfClip, slotOfClip, type Clip } from '@/services/sounds/clips';
import { usualLevels, waysToPlace, type Levels, type Placement } from '@/services/sounds/placement';
import { space } from '@/theme';
import { PlaceChoices } from './PlaceChoices';

function ListenButton({ audition: { plan, startMs, endMs } }: { audition: Audition }) {
  const { t } = useTranslation();
  const preview = usePreview(plan);
  const paused = usePreviewState(preview, ({ status }) => status === 'paused');
  return (
    <Button
      variant="secondary"
      icon={paused ? Play : Pause}
      label={t(paused ? 'sounds.place.listen' : 'studio.pause')}
      onPress={paused ? () => preview.play(startMs, endMs) : preview.pause}
    />
  );
}

interface Props {
  clip: Clip;
  segments: Arrangement;
  playheadMs: number;
  /** Called once the sheet has gone, with the choice if one was made. */
  onDone: (choice?: { placement: Placement; levels: Partial<Levels> }) => void;
}

/** Asks where a clip goes, how loud it is and how it fades. */
export function PlaceSheet({ clip, segments, playheadMs, onDone }: Props) {
  const { t } = useTranslation();
  const { ways, usual } = waysToPlace(clip, segments, playheadMs);
  const [{ way, placement }, setChosen] = useState(usual);
  const [levels, setLevels] = useState<Partial<Levels>>({});
  const [ending, setEnding] = useState<'added' | 'dismissed'>();
  const audition = useMemo(
    () => auditionOf(clip, { segments, sources: allSources(), placement, playheadMs, levels }),
    [clip, segments, placement, playheadMs, levels],
  );

  const footer = (
    <>
      <Card style={styles.levels}>
        <LevelRows
          levels={{ ...usualLevels(clip, placement), ...levels }}
          roomMs={placement.where === 'under' ? undefined : slotOfClip(clip).endMs}
          onChange={(change) => setLevels({ ...levels, ...change })}
        />
      </Card>
      <View style={styles.buttons}>
        <ListenButton audition={audition} />
        <Button icon={Plus} label={t('sounds.place.confirm')} style={styles.add} onPress={() => setEnding('added')} />
      </View>
    </>
  );
  return (
    <Sheet
      title={t('sounds.add', { name: labelOfClip(clip) })}
      open={!ending}
      footer={footer}
      onClose={() => setEnding('dismissed')}
      onClosed={() => onDone(ending === 'added' ? { placement, levels } : undefined)}
    >
      <View style={styles.choices}>
        <Segmented
          label={t('sounds.place.where')}
          options={ways.map((each) => ({ value: each.way, label: t(`sounds.place.ways.${each.way}`) }))}
          value={way}
          onChange={(chosen) => setChosen(ways.find((each) => each.way === chosen) ?? usual)}
        />
        <PlaceChoices
          sequence={sequenceOf(segments)}
          currentId={wordAt(segments, playheadMs)?.segmentId}
          placement={placement}
          onChange={(changed) => setChosen({ way, placement: changed })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for the ways and three choices, so that the sheet of a short episode holds still as the way changes.
  choices: { minHeight: 202 },
  levels: { paddingVertical: 0 },
  buttons: { flexDirection: 'row', gap: space.sm },
  add: { flex: 1 },
});
