import { isVoice, type Segment } from '@mynah/core/arrangement/segment';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { iconOf, titleOf } from '@/components/studio/segment-look';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/Switch';
import type { Placement } from '@/services/sounds/placement';
import { formatClock } from '@/utils/format';

const MARKS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck] } as const;

function Choice({ checked, ...row }: ListRowProps & { role: keyof typeof MARKS; checked: boolean }) {
  const mark = <Icon icon={MARKS[row.role][checked ? 1 : 0]} color={checked ? 'accent' : 'faint'} />;
  return <ListRow {...row} aria-label={row.title} aria-checked={checked} trailing={mark} />;
}

interface Props<Chosen = Placement> {
  sequence: readonly Segment[];
  placement: Chosen;
  onChange: (placement: Placement) => void;
}

function Members({ sequence, placement: { segmentIds }, onChange }: Props<Placement & { where: 'under' }>) {
  const { t } = useTranslation();
  const chosen = segmentIds === 'all' ? sequence.filter(isVoice).map(({ id }) => id) : segmentIds;
  const choose = (ids: typeof segmentIds) => onChange({ where: 'under', segmentIds: ids });
  const toggle = (id: string) => choose(chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id]);
  return (
    <>
      <SwitchRow
        label={t('sounds.place.whole')}
        subtitle={t('sounds.place.wholeDetail')}
        value={segmentIds === 'all'}
        onChange={(isWhole) => choose(isWhole ? 'all' : [])}
      />
      {sequence.map((segment) => (
        <Choice
          key={segment.id}
          role="checkbox"
          icon={iconOf(segment)}
          title={titleOf(segment)}
          checked={chosen.includes(segment.id)}
          divided
          onPress={() => toggle(segment.id)}
        />
      ))}
    </>
  );
}

/** The choices within one way of placing a clip. */
export function PlaceChoices({ sequence, placement, onChange }: Props) {
  const { t } = useTranslation();
  if (placement.where === 'under') return <Members sequence={sequence} placement={placement} onChange={onChange} />;
  if ('atMs' in placement) {
    return (['over', 'split'] as const).map((where, index) => (
      <Choice
        key={where}
        role="radio"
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
      role="radio"
      title={before ? t('sounds.place.after', { name: titleOf(before) }) : t('sounds.place.start')}
      checked={placement.where === 'between' && placement.index === index}
      divided={index > 0}
      onPress={() => onChange({ where: 'between', index })}
    />
  ));
}
