import { codeRequestSchema } from '@mynah/core/api/accounts';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { accountsApi } from '@/services/api/accounts';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeRequestSchema, {
    defaultValues: { email },
    async onSubmit(values) {
      await accountsApi.sendCode(values.email);
      onSent(values.email);
    },
  });
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('account.email')}
        hint={t('account.emailHint')}
        placeholder={t('account.emailExample')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.error} />
      <Button label={t('account.sendCode')} loading={form.submitting} onPress={form.submit} />
    </>
  );
}
