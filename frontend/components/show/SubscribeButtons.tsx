import type { ShowDetails } from '@mynah/core/api/catalog';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSubscription } from '@/hooks/useSubscriptions';

export function SubscribeButtons({ show, style }: { show: ShowDetails; style: ButtonProps['style'] }) {
  const { t } = useTranslation();
  const { subscription, subscribe, unsubscribe, setNotify } = useSubscription(show.id, show.subscription);
  return (
    <>
      <Button
        variant={subscription ? 'secondary' : 'primary'}
        icon={subscription ? Check : Plus}
        label={t(subscription ? 'catalog.subscribed' : 'catalog.subscribe')}
        style={style}
        onPress={subscription ? unsubscribe : subscribe}
      />
      {subscription && (
        <IconButton
          role="switch"
          aria-checked={subscription.notify}
          variant="raised"
          size={44}
          icon={subscription.notify ? BellRing : BellOff}
          color={subscription.notify ? 'accent' : 'secondary'}
          label={t('catalog.notify')}
          onPress={() => setNotify(!subscription.notify)}
        />
      )}
    </>
  );
}
