import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** At a plain http address a browser withholds the microphone, and the locks and ids that drafts and plays rest on. */
export function InsecureScreen() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={LockOpen} color="effects" title={t('shell.insecureTitle')} message={t('shell.insecureMessage')} />
  );
}
