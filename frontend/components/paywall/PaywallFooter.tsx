import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBillingStatus } from '@/hooks/useBilling';
import { useServices } from '@/services/context';
import { closePaywall } from '@/stores/paywall';
import { radius } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { Checkout } from './Checkout';
import { Membership } from './Membership';
import { needsAttention } from './standing';

/** What this user can do about Pro, on this device and this server. */
export function PaywallFooter() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { data: status, error, refetch } = useBillingStatus();

  if (!status) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return error ? (
      <Notice message={errorMessage(error)} action={retry} />
    ) : (
      <Skeleton height={120} borderRadius={radius.md} />
    );
  }
  if (status.user.plan === 'pro' || needsAttention(status)) return <Membership status={status} />;
  if (billing && status.stores.includes(billing.store)) return <Checkout billing={billing} />;
  return (
    <>
      {!billing && status.stores.length > 0 ? (
        <Notice color="accent" icon={Smartphone} message={t('billing.inPhoneApp', { email: status.user.email })} />
      ) : (
        <Notice color="secondary" icon={Info} message={t(billing ? 'errors.store_not_set_up' : 'billing.notOnSale')} />
      )}
      <Button label={t('plans.notNow')} variant="secondary" onPress={closePaywall} />
    </>
  );
}
