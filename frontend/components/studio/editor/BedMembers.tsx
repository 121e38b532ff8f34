import { playsUnder, type Bed, type Segment } from '@mynah/core/arrangement/segment';
import { keptMs } from '@mynah/core/arrangement/timeline';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/Switch';
import { formatLength, iconOf, titleOf } from '../segment-look';

type Members = Bed['bed']['segmentIds'];

interface Props {
  sequence: readonly Segment[];
  segmentIds: Members;
  onChange: (segmentIds: Members) => void;
}

/** Chooses what a bed plays under. */
export function BedMembers({ sequence, segmentIds, onChange }: Props) {
  const { t } = useTranslation();
  const memberIds = sequence.filter((segment) => playsUnder({ bed: { segmentIds } }, segment)).map(({ id }) => id);
  const isUnderAll = segmentIds === 'all';

  const row = (segment: Segment) => {
    const others = memberIds.filter((id) => id !== segment.id);
    return (
      <SwitchRow
        key={segment.id}
        divided
        icon={iconOf(segment)}
        label={titleOf(segment)}
        subtitle={formatLength(keptMs(segment))}
        value={memberIds.includes(segment.id)}
        // A bed under nothing would vanish, which is for Remove to do.
        disabled={others.length === 0}
        onChange={(on) => onChange(on ? [...others, segment.id] : others)}
      />
    );
  };

  return (
    <>
      <SwitchRow
        label={t('editor.bed.whole')}
        subtitle={t('editor.bed.wholeHint')}
        value={isUnderAll}
        disabled={memberIds.length === 0}
        onChange={(on) => onChange(on ? 'all' : memberIds)}
      />
      {!isUnderAll && sequence.map(row)}
    </>
  );
}
