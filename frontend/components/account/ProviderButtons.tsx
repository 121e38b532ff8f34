import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { accountKeys } from '@/hooks/useAccount';
import { accountsApi } from '@/services/api/accounts';
import { completeSignIn } from '@/services/sign-in';
import { signInThrough } from '@/services/social-sign-in';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { ProviderLogo } from './ProviderLogo';

function Or() {
  const { t } = useTranslation();
  const rule = (
    <View style={styles.rule}>
      <Divider />
    </View>
  );
  return (
    <View style={styles.or}>
      {rule}
      <Text variant="caption">{t('account.or')}</Text>
      {rule}
    </View>
  );
}

/** One button for each provider that the server has set up. */
export function ProviderButtons() {
  const { t } = useTranslation();
  const { data: providers = [] } = useQuery({ queryKey: accountKeys.providers, queryFn: accountsApi.providers });
  const signIn = useMutation({ mutationFn: signInThrough, meta: { quiet: true } });
  // An answer that no window was waiting for arrives in the address.
  const { error: code } = useLocalSearchParams<{ error?: string }>();
  const failure = signIn.isIdle && code ? { code } : signIn.error;
  const isCancelled = failure && 'code' in failure && failure.code === 'sign_in_cancelled';

  if (providers.length === 0) return null;
  return (
    <>
      <Or />
      {failure && <Notice message={errorMessage(failure)} color={isCancelled ? 'secondary' : 'danger'} />}
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          leading={<ProviderLogo id={id} />}
          label={t('account.continueWith', { name })}
          loading={signIn.isPending && signIn.variables === id}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(id, { onSuccess: completeSignIn })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  or: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1 },
});
