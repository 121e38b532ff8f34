import { invitationSchema } from '@mynah/core/api/listeners';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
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
  const [invited, setInvited] = useState<string>();
  const form = useSchemaForm(invitationSchema, {
    defaultValues: { email: '' },
    adds: true,
    onSubmit: ({ email }) => invite(email).then(() => setInvited(email)),
  });
  useLeaveGuard(form.unsaved);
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
        onChangeText={() => setInvited(undefined)}
        onSubmitEditing={form.submit}
      />
      {children}
      <MainButton icon={Send} label={t('listeners.invite')} loading={form.submitting} onPress={form.submit} />
      <Notice message={form.error} />
      <Notice color="accent" icon={CircleCheck} message={invited && t('listeners.sent', { email: invited })} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
