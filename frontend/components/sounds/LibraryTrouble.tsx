import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { Library } from '@/hooks/useLibrary';
import { useOnline } from '@/hooks/useOnline';

export function LibraryTrouble({ library }: { library: Library }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const label = t(library.isRetrying ? 'sounds.trouble.retrying' : 'common.retry');
  return (
    <Notice
      color="effects"
      icon={CloudOff}
      message={t(isOnline ? 'sounds.trouble.failed' : 'sounds.trouble.offline')}
      action={isOnline ? { label, onPress: () => void library.retry() } : undefined}
    />
  );
}
