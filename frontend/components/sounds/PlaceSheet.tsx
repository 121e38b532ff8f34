import { sequenceOf, type Arrangement } from '@mynah/core/arrangement/segment';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { SliderRow } from '@/components/ui/SliderRow';
import { labelOfClip, type Clip } from '@/services/sounds/clips';
import { usualLevels, waysToPlace, type Levels, type Placement } from '@/services/sounds/placement';
import { space } from '@/theme';
import { PlaceChoices } from './PlaceChoices';

const LONGEST_FADE_MS = 10_000;
const FADE_STEP_MS = 100;

function LevelsCard({
  levels,
  roomMs,
  onChange,
}: {
  levels: Levels;
  roomMs: number;
  onChange: (change: Partial<Levels>) => void;
}) {
  const { t } = useTranslation();
  const fade = {
    max: Math.ceil(Math.min(roomMs, LONGEST_FADE_MS) / FADE_STEP_MS) * FADE_STEP_MS,
    step: FADE_STEP_MS,
    format: (ms: number) => t('units.seconds', { seconds: ms / 1000 }),
  };
  return (
    <Card style={styles.levels}>
      <SliderRow
        label={t('editor.volume')}
        value={Math.round(levels.volume * 100)}
        max={100}
        step={1}
        format={(percent) => t('editor.percent', { share: percent / 100 })}
        onCommit={(percent) => onChange({ volume: percent / 100 })}
      />
      <SliderRow
        {...fade}
        label={t('editor.fadeIn')}
        value={levels.fadeInMs}
        onCommit={(fadeInMs) => onChange({ fadeInMs })}
      />
      <SliderRow
        {...fade}
        label={t('editor.fadeOut')}
        value={levels.fadeOutMs}
        onCommit={(fadeOutMs) => onChange({ fadeOutMs })}
      />
    </Card>
  );
}

interface Props {
  clip: Clip;
  segments: Arrangement;
  playheadMs: number;
  /** Called once the sheet has gone, with the choice if one was made. */
  onDone: (choice?: { placement: Placement; levels: Levels }) => void;
}

/** Asks where a clip goes, how loud it is and how it fades. */
export function PlaceSheet({ clip, segments, playheadMs, onDone }: Props) {
  const { t } = useTranslation();
  const { ways, usual } = waysToPlace(clip, segments, playheadMs);
  const [{ way, placement }, setChosen] = useState(usual);
  const [changes, setChanges] = useState<Partial<Levels>>({});
  const [ending, setEnding] = useState<'added' | 'dismissed'>();
  const levels = { ...usualLevels(clip, placement), ...changes };
  const isBed = placement.where === 'under';

  const footer = (
    <>
      <LevelsCard
        levels={levels}
        roomMs={isBed ? Infinity : clip.durationMs}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
      <Button
        icon={Plus}
        label={t('sounds.place.confirm')}
        disabled={isBed && placement.segmentIds.length === 0}
        onPress={() => setEnding('added')}
      />
    </>
  );
  return (
    <Sheet
      tall
      title={t('sounds.add', { name: labelOfClip(clip) })}
      open={!ending}
      footer={footer}
      onClose={() => setEnding('dismissed')}
      onClosed={() => onDone(ending === 'added' ? { placement, levels } : undefined)}
    >
      <View style={styles.sides}>
        <Segmented
          label={t('sounds.place.where')}
          options={ways.map((each) => ({ value: each.way, label: t(`sounds.place.ways.${each.way}`) }))}
          value={way}
          onChange={(chosen) => setChosen(ways.find((each) => each.way === chosen) ?? usual)}
        />
      </View>
      <ScrollView contentContainerStyle={styles.sides}>
        <PlaceChoices
          sequence={sequenceOf(segments)}
          placement={placement}
          onChange={(changed) => setChosen({ way, placement: changed })}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.lg },
  levels: { paddingVertical: 0 },
});
