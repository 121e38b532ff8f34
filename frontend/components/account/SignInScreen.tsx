import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { abandonSignIn, leaveSignIn } from '@/services/sign-in';
import { useSession } from '@/stores/session';
import { space } from '@/theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';

function Greeting({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.greeting}>
      <Mark size={72} />
      <Text variant="hero" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [{ token, user: returning }] = useState(useSession.getState);
  const [email, setEmail] = useState(returning?.email ?? '');
  const [sent, setSent] = useState(false);

  useEffect(() => abandonSignIn, []);

  function showCodeForm(address: string) {
    setEmail(address);
    setSent(true);
  }

  if (token) return <Redirect href="/" />;
  return (
    <Screen title={t('account.signIn')} headerless>
      {sent ? (
        <View style={styles.column}>
          <Greeting title={t('account.checkEmail')} message={t('account.codeSentTo', { email })} />
          <CodeForm email={email} />
          <Button variant="plain" label={t('account.otherEmail')} onPress={() => setSent(false)} />
        </View>
      ) : (
        <View style={styles.column}>
          <Greeting
            title={t(returning ? 'account.again' : 'account.welcome')}
            message={t(returning ? 'account.againMessage' : 'account.welcomeMessage')}
          />
          <EmailForm email={email} onSent={showCodeForm} />
          <ProviderButtons />
          <Button variant="plain" label={t('account.notNow')} onPress={leaveSignIn} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 360, margin: 'auto', gap: space.md, paddingBottom: space.xxl },
  greeting: { alignItems: 'center', marginBottom: space.lg },
  title: { marginTop: space.xl, marginBottom: space.sm },
  message: { maxWidth: '100%' },
});
