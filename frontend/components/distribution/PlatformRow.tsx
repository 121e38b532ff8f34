import type { Distribution } from '@mynah/core/api/distribution';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useChangeReach } from '@/hooks/useDistribution';
import { distributionApi } from '@/services/api/distribution';
import { space } from '@/theme';
import { standingOf, STANDINGS } from './standing';

interface Props {
  distribution: Distribution;
  divided: boolean;
  onOpen: () => void;
}

const flush = { marginRight: -space.sm };

export function PlatformRow({ distribution, divided, onOpen }: Props) {
  const { t } = useTranslation();
  const { podcastId, platform, name, method } = distribution;
  const change = useChangeReach(podcastId);
  const standing = standingOf(distribution);
  const { icon, color, canSubmit } = STANDINGS[standing];
  const status = t(`distribution.status.${standing}`);
  return (
    <ListRow
      aria-label={`${name}: ${status}`}
      leading={<IconDisc icon={icon} color={color} size={36} />}
      title={name}
      subtitle={status}
      divided={divided}
      trailing={!canSubmit && <Icon icon={ChevronRight} size={18} color="faint" />}
      actions={
        canSubmit && (
          <Button
            variant="plain"
            label={t('distribution.submit')}
            aria-label={t('distribution.submitTo', { name })}
            loading={change.isPending}
            style={flush}
            onPress={
              method === 'form' ? onOpen : () => change.mutate(() => distributionApi.submit(podcastId, platform))
            }
          />
        )
      }
      onPress={onOpen}
    />
  );
}
