import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Rail } from '@/components/ui/Rail';
import type { Shelf } from '@/services/sounds/entries';
import type { Choices, Filters } from '@/services/sounds/filters';
import { categoryName, moodName } from '@/services/sounds/words';
import { space } from '@/theme';
import { artworkOf, COLLECTION_ARTWORK } from './artwork';
import { Tile } from './Tile';

interface Props {
  shelf: Shelf;
  choices: Choices;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function Tiles({ shelf, choices, filters, onChange }: Props) {
  const { t } = useTranslation();
  const { collection, category, ...others } = filters;
  if (choices.collections.length + choices.categories.length === 0) return null;
  return (
    <Rail bleed={space.md}>
      <View role="radiogroup" aria-label={t('sounds.category')} style={styles.tiles}>
        {choices.collections.map((each) => (
          <Tile
            key={each}
            label={t(`sounds.collections.${each}`)}
            artwork={COLLECTION_ARTWORK[each]}
            selected={each === collection}
            onPress={() => onChange(each === collection ? others : { ...others, collection: each })}
          />
        ))}
        {choices.categories.map((each) => (
          <Tile
            key={each}
            label={categoryName(each)}
            artwork={artworkOf(each, shelf)}
            selected={each === category}
            onPress={() => onChange(each === category ? others : { ...others, category: each })}
          />
        ))}
      </View>
    </Rail>
  );
}

function LengthChip({ choices, filters, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { length } = filters;
  return (
    <>
      <Chip
        icon={Timer}
        label={t(length ? `sounds.lengths.${length}` : 'sounds.length')}
        selected={length !== undefined}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        label={t('sounds.length')}
        options={(['any', ...choices.lengths] as const).map((value) => ({
          value,
          label: t(`sounds.lengths.${value}`),
        }))}
        value={length ?? 'any'}
        open={open}
        onChange={(value) => onChange({ ...filters, length: value === 'any' ? undefined : value })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** One row of chips. Where moods fill it, the lengths fold into a single chip. */
function Chips(props: Props) {
  const { t } = useTranslation();
  const { choices, filters, onChange } = props;
  if (choices.moods.length > 0) {
    return (
      <ChipRow
        label={t('sounds.mood')}
        options={choices.moods.map((value) => ({ value, label: moodName(value) }))}
        value={filters.mood}
        bleed={space.md}
        leading={choices.lengths.length > 0 && <LengthChip {...props} />}
        onChange={(mood) => onChange({ ...filters, mood })}
        onClear={() => onChange({ ...filters, mood: undefined })}
      />
    );
  }
  if (choices.lengths.length === 0) return null;
  return (
    <ChipRow
      label={t('sounds.length')}
      options={choices.lengths.map((value) => ({ value, label: t(`sounds.lengths.${value}`) }))}
      value={filters.length}
      bleed={space.md}
      onChange={(length) => onChange({ ...filters, length })}
      onClear={() => onChange({ ...filters, length: undefined })}
    />
  );
}

export function FilterBar(props: Props) {
  return (
    <View key={props.shelf}>
      <Tiles {...props} />
      <Chips {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
});
