import type { Segment } from '@mynah/core/arrangement/segment';
import { formatClock } from '@mynah/core/clock';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { BedMembers } from '@/components/studio/editor/BedMembers';
import { titleOf } from '@/components/studio/segment-look';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Placement } from '@/services/sounds/placement';

function Choice({ checked, ...row }: ListRowProps & { checked: boolean }) {
  const mark = checked ? <Icon icon={CircleCheck} color="accent" /> : <Icon icon={Circle} color="faint" />;
  return <ListRow {...row} role="radio" aria-label={row.title} aria-checked={checked} trailing={mark} />;
}

interface Props {
  sequence: readonly Segment[];
  /** The segment at the playhead. */
  currentId: string | undefined;
  placement: Placement;
  onChange: (placement: Placement) => void;
}

/** The choices within one way of placing a clip. */
export function PlaceChoices({ sequence, currentId, placement, onChange }: Props) {
  const { t } = useTranslation();
  if (placement.where === 'under') {
    const { segmentIds } = placement;
    // Leaving the whole episode starts from one take, since adding a few is quicker than taking away many.
    const choose = (ids: typeof segmentIds) => {
      const isNarrowing = segmentIds === 'all' && ids !== 'all';
      onChange({ ...placement, segmentIds: isNarrowing ? [ids.find((id) => id === currentId) ?? ids[0]!] : ids });
    };
    return <BedMembers sequence={sequence} segmentIds={segmentIds} onChange={choose} />;
  }
  if ('atMs' in placement) {
    return (['over', 'split'] as const).map((where, index) => (
      <Choice
        key={where}
        title={t(`sounds.place.${where}`, { time: formatClock(placement.atMs) })}
        subtitle={t(`sounds.place.${where}Detail`)}
        checked={placement.where === where}
        divided={index > 0}
        onPress={() => onChange({ ...placement, where })}
      />
    ));
  }
  return [undefined, ...sequence].map((before, index) => (
    <Choice
      key={index}
      title={before ? t('sounds.place.after', { name: titleOf(before) }) : t('sounds.place.start')}
      checked={placement.where === 'between' && placement.index === index}
      divided={index > 0}
      onPress={() => onChange({ where: 'between', index })}
    />
  ));
}
