import { invitationSchema } from '@mynah/core/api/listeners';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { space } from '@/theme';

interface Props {
  hint: string;
  invite: (email: string) => Promise<unknown>;
  /** Further choices, above the button. */
  children?: ReactNode;
}

export function InviteForm({ hint, invite, children }: Props) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const [invited, setInvited] = useState<string>();
  const form = useSchemaForm(invitationSchema, {
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      setInvited(undefined);
      await invite(email);
      form.setValue('email', '');
      setInvited(email);
    },
  });
  return (
    <View style={styles.form}>
      <TextField
        control={form.control}
        name="email"
        label={t('listeners.email')}
        placeholder={t('listeners.emailExample')}
        hint={hint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
      {children}
      <Button
        icon={Send}
        label={t('listeners.invite')}
        loading={form.submitting}
        style={desktop && styles.snug}
        onPress={form.submit}
      />
      <Notice message={form.error} />
      <Notice color="accent" icon={CircleCheck} message={invited && t('listeners.sent', { email: invited })} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg }, snug: { alignSelf: 'flex-start' } });
