import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameSheet } from '@/components/social/DisplayNameSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

export function DisplayNameRow({ name }: { name: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UserRound}
        title={t('social.name')}
        subtitle={name || t('social.noName')}
        trailing={<Icon icon={Pencil} size={16} color="faint" />}
        onPress={() => setOpen(true)}
      />
      <DisplayNameSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
