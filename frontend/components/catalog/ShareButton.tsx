import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { screenUrl } from '@/services/api/server-url';
import { useServices } from '@/services/context';
import { toastError } from '@/stores/toast';
import { copyText } from '@/utils/clipboard';

/** Shares the link to a screen, or copies it in a browser that has no share sheet. */
export function ShareButton({ path, name }: { path: string; name: string }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const share = (url: string) =>
    sharing.canShareLinks ? sharing.shareLink(url) : copyText(url, t('catalog.linkCopied'));
  return (
    <IconButton
      icon={Share2}
      label={t('common.share', { name })}
      onPress={() => void share(screenUrl(path)).catch(toastError)}
    />
  );
}
