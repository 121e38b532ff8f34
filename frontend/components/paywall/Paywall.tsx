import { PLAN_LIMITS, type UpgradeReason } from '@mynah/core/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Layer } from '@/components/ui/Layer';
import { Mark } from '@/components/ui/Mark';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { Text } from '@/components/ui/Text';
import { closePaywall } from '@/stores/paywall';
import { space } from '@/theme';
import { Benefits } from './Benefits';

/** Shown by `openPaywall()`. */
export function Paywall({ reason }: { reason?: UpgradeReason }) {
  const { t } = useTranslation();
  const footer = <Button label={t('plans.notNow')} variant="secondary" onPress={closePaywall} />;
  return (
    <Layer title={t('plans.pro')} open onClose={closePaywall}>
      <SheetPanel title={t('plans.pro')} onClose={closePaywall} footer={footer}>
        <View style={styles.lead}>
          <Mark size={56} />
          <View style={styles.words}>
            <Text variant="heading">{t('plans.headline')}</Text>
            {reason && <Text color="secondary">{t(`plans.reasons.${reason}`, { limits: PLAN_LIMITS })}</Text>}
          </View>
        </View>
        <Benefits reason={reason} />
      </SheetPanel>
    </Layer>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
