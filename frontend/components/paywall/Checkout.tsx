import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCheckout, useOffer } from '@/hooks/useBilling';
import type { Billing } from '@/services/billing/billing';
import { DeviceError } from '@/services/device/device-error';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';

/** A purchase that is on its way, or that the user called off, is no failure. */
function lookOf(error: unknown) {
  const code = error instanceof DeviceError && error.code;
  if (code === 'purchase_pending' || code === 'purchase_unconfirmed') return { color: 'accent', icon: Clock } as const;
  return code === 'purchase_cancelled' && ({ color: 'secondary', icon: Info } as const);
}

export function Checkout({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const offer = useOffer(billing);
  const { mutate, error, isPending, variables } = useCheckout(billing);
  const running = isPending ? variables : undefined;
  const retry = { label: t('common.retry'), onPress: () => void offer.refetch() };
  return (
    <>
      {error && <Notice message={errorMessage(error)} {...lookOf(error)} />}
      {offer.isLoadingError ? (
        <Notice message={errorMessage(offer.error)} action={retry} />
      ) : (
        <View style={styles.offer}>
          <View style={styles.price}>
            {offer.data ? <Text variant="hero">{offer.data.price}</Text> : <Skeleton width={72} height={29} />}
            <Text color="secondary">{t('billing.perMonth')}</Text>
          </View>
          <Text variant="caption">{t('billing.renews')}</Text>
        </View>
      )}
      <Button
        label={t('billing.purchase')}
        loading={running === 'purchase'}
        disabled={isPending || !offer.data}
        onPress={() => mutate('purchase')}
      />
      <Button
        label={t('billing.restore')}
        variant="plain"
        loading={running === 'restore'}
        disabled={isPending}
        style={styles.restore}
        onPress={() => mutate('restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  restore: { marginTop: -space.xs, marginBottom: -space.sm },
});
