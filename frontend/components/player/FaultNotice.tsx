import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFault } from '@/hooks/usePlayer';
import { resume } from '@/services/player/controls';

export function FaultNotice({ episodeId }: { episodeId: string }) {
  const { t } = useTranslation();
  const fault = useFault(episodeId);
  const retry = fault === 'gone' ? undefined : { label: t('common.retry'), onPress: resume };
  return <Notice message={fault && t(`player.faults.${fault}`)} action={retry} />;
}
