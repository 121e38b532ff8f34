import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { Merging } from '@/hooks/useMerge';
import { STAGE_LOOKS } from './stage-looks';

/** One line in the Studio that says where the merge stands. */
export function MergeNotice({ merging: { stage, progress }, onOpen }: { merging: Merging; onOpen: () => void }) {
  const { t } = useTranslation();
  if (stage === 'none') return null;
  const label = t(stage === 'done' ? 'merge.listen' : 'merge.open');
  return (
    <Notice {...STAGE_LOOKS[stage]} message={t(`merge.${stage}`, { progress })} action={{ label, onPress: onOpen }} />
  );
}
