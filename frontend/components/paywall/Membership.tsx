import type { BillingStatus, StoreName } from '@mynah/core/api/billing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { closePaywall } from '@/stores/paywall';
import { openLink } from '@/utils/links';
import { needsAttention, standingOf } from './standing';

const SUBSCRIPTION_PAGES: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** For someone who has Pro or a subscription. It is managed in the store that sold it, whichever device this is. */
export function Membership({ status }: { status: BillingStatus }) {
  const { t } = useTranslation();
  const { purchase } = status;
  const urgent = needsAttention(status);
  const icon = purchase?.state === 'ending' ? Clock : CircleCheck;
  return (
    <>
      <Notice message={standingOf(status)} {...(!urgent && { color: 'accent', icon })} />
      {purchase && (
        <Button
          role="link"
          label={t('billing.manage')}
          icon={ExternalLink}
          variant={urgent ? 'primary' : 'secondary'}
          onPress={() => openLink(SUBSCRIPTION_PAGES[purchase.store])}
        />
      )}
      {!urgent && <Button label={t('common.done')} onPress={closePaywall} />}
    </>
  );
}
