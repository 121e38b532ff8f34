import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useUser } from '@/stores/session';

export function PlanBadge() {
  const { t } = useTranslation();
  const pro = useUser()?.plan === 'pro';
  return pro ? (
    <Badge label={t('account.proPlan')} color="accent" icon={Sparkles} />
  ) : (
    <Badge label={t('account.freePlan')} />
  );
}
