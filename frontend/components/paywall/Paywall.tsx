import type { UpgradeReason } from '@mynah/core/plans';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Layer } from '@/components/ui/Layer';
import { Mark } from '@/components/ui/Mark';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { Text } from '@/components/ui/Text';
import { closePaywall } from '@/stores/paywall';
import { isRefused, useSession, useUser } from '@/stores/session';
import { makeStyles, space } from '@/theme';
import { explainLimit } from '@/utils/errors';
import { Benefits } from './Benefits';
import { PaywallFooter } from './PaywallFooter';
import { RenewalTerms } from './RenewalTerms';

/** Shown by `openPaywall()`. To someone who has Pro, it shows their subscription. */
export function Paywall({ reason }: { reason?: UpgradeReason }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const pro = useUser()?.plan === 'pro';
  const signingIn = useSession(isRefused);
  if (signingIn) return null;

  const why = pro ? t('billing.startedHint') : reason && explainLimit(reason);
  const footer = (
    <View style={styles.footer}>
      <PaywallFooter />
    </View>
  );
  return (
    <Layer title={t('plans.pro')} open onClose={closePaywall}>
      <SheetPanel title={t('plans.pro')} onClose={closePaywall} footer={footer}>
        {/* A keyboard can scroll the sheet only from something in it that takes focus. */}
        <View style={styles.lead} tabIndex={0}>
          <Mark size={56} />
          <View style={styles.words} aria-live="polite">
            <Text variant="heading">{t(pro ? 'billing.started' : 'plans.headline')}</Text>
            {why && <Text color="secondary">{why}</Text>}
          </View>
        </View>
        <Benefits reason={reason} />
        {!pro && <RenewalTerms />}
      </SheetPanel>
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  footer: {
    gap: space.sm,
    marginTop: -space.xs,
    marginHorizontal: -space.lg,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
