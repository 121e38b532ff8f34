import type { User } from '@mynah/core/api/accounts';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/stores/session';
import { DeleteAccountForm } from './DeleteAccountForm';

function DeleteAccountRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={Trash} color="danger" title={t('accountDeletion.open')} divided onPress={() => setOpen(true)} />
      <Sheet title={t('accountDeletion.title')} open={open} onClose={() => setOpen(false)}>
        <DeleteAccountForm user={user} />
      </Sheet>
    </>
  );
}

export function PrivacySettings() {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) return null;
  return (
    <Section title={t('safety.privacy')}>
      <ListRow role="link" icon={Ban} title={t('safety.blockedPeople')} onPress={() => router.navigate('/blocked')} />
      <DeleteAccountRow user={user} />
    </Section>
  );
}
