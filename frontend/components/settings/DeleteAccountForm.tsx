import { emailSchema, type User } from '@mynah/core/api/accounts';
import { LIMITS } from '@mynah/core/limits';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Podcast from 'lucide-react-native/icons/podcast';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { deleteAccount } from '@/services/account-deletion';
import { toast } from '@/stores/toast';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';

const LOSSES = [
  { name: 'podcasts', icon: Podcast },
  { name: 'activity', icon: MessageCircle },
  { name: 'device', icon: Smartphone },
] as const;

export function DeleteAccountForm({ user: { email, plan } }: { user: User }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    meta: { quiet: true },
    onSuccess() {
      router.dismissTo('/');
      toast(t('accountDeletion.done'));
    },
  });
  return (
    <>
      {LOSSES.map(({ name, icon }) => (
        <View key={name} style={styles.loss}>
          <Icon icon={icon} size={18} />
          <Text color="secondary" style={styles.words}>
            {t(`accountDeletion.losses.${name}`, { days: LIMITS.deletedPodcastDays })}
          </Text>
        </View>
      ))}
      {plan === 'pro' && <Notice icon={CreditCard} color="effects" message={t('accountDeletion.pro')} />}
      <View style={styles.proof}>
        <Text variant="label" selectable>
          {t('accountDeletion.typeEmail', { email })}
        </Text>
        <Input
          label={t('accountDeletion.emailToConfirm')}
          value={typed}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setTyped}
        />
      </View>
      {error && <Notice message={errorMessage(error)} />}
      <Button
        variant="danger"
        label={t('accountDeletion.confirm')}
        disabled={emailSchema.safeParse(typed).data !== email}
        loading={isPending}
        onPress={() => mutate(typed)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loss: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  proof: { gap: space.sm },
});
