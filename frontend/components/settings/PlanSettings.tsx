import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { standingOf } from '@/components/paywall/standing';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useBillingStatus } from '@/hooks/useBilling';
import { withAccount } from '@/services/sign-in';
import { openPaywall } from '@/stores/paywall';
import { useUser } from '@/stores/session';

export function PlanSettings() {
  const { t } = useTranslation();
  const pro = useUser()?.plan === 'pro';
  const status = useBillingStatus().data;
  return (
    <Section title={t('billing.plan')}>
      <ListRow
        role="link"
        leading={<IconDisc icon={Sparkles} size={36} />}
        title={t(pro ? 'plans.pro' : 'billing.upgrade')}
        subtitle={(status && standingOf(status)) ?? t('billing.upgradeHint')}
        onPress={() => withAccount(openPaywall)}
      />
    </Section>
  );
}
