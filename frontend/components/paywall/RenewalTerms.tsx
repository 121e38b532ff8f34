import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBillingStatus } from '@/hooks/useBilling';
import { useServices } from '@/services/context';
import { radius, space } from '@/theme';
import { openLink } from '@/utils/links';

/** The small print that the stores ask for, wherever Pro can be bought. */
export function RenewalTerms() {
  const { t } = useTranslation();
  const store = useServices().billing?.store;
  const status = useBillingStatus().data;
  if (!store || !status?.stores.includes(store)) return null;
  return (
    <View>
      <Text variant="caption">{t(`billing.renewalTerms.${store}`)}</Text>
      <View style={styles.links}>
        <PolicyLink label={t('billing.terms')} url={status.termsUrl} />
        <PolicyLink label={t('billing.privacy')} url={status.privacyUrl} />
      </View>
    </View>
  );
}

function PolicyLink({ label, url }: { label: string; url: string | null }) {
  if (!url) return null;
  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(url)}>
      <Text variant="pill" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  link: { justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.md },
});
