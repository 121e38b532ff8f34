import { signInSchema } from '@mynah/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { accountsApi } from '@/services/api/accounts';
import { completeSignIn } from '@/services/sign-in';
import { toast } from '@/stores/toast';
import { fontFor } from '@/theme/fonts';

/** A new code replaces the last one, so the last is given time to arrive. */
const RESEND_WAIT_SECONDS = 30;

function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_WAIT_SECONDS);
  const waiting = seconds > 0;
  const resend = useMutation({
    mutationFn: () => accountsApi.sendCode(email),
    onSuccess() {
      setSeconds(RESEND_WAIT_SECONDS);
      toast(t('account.resent'));
      onSent();
    },
  });

  useEffect(() => {
    if (!waiting) return;
    // Counted by the clock, since timers stop while the user is away in their mail app.
    const end = Date.now() + RESEND_WAIT_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.round((end - Date.now()) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  return (
    <Button
      variant="secondary"
      label={waiting ? t('account.resendIn', { seconds }) : t('account.resend')}
      disabled={waiting}
      loading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, {
    defaultValues: { email, code: '' },
    onSubmit: async (proof) => completeSignIn(await accountsApi.signIn(proof)),
  });

  function submitWhenWhole(code: string) {
    if (signInSchema.shape.code.safeParse(code).success) form.submit();
  }

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('account.code')}
        ruleError={t('account.codeRule')}
        placeholder="••••••"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitWhenWhole}
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <Notice message={form.error} />
      <Button label={t('account.signIn')} loading={form.submitting} onPress={form.submit} />
      <ResendButton email={email} onSent={form.reset} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    ...fontFor(700),
    minHeight: 56,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
