import { LIMITS } from '@mynah/core/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { NameSheet } from '@/components/ui/NameSheet';
import { useChangeSound, useDeleteSound } from '@/hooks/useMySounds';
import type { Clip } from '@/services/sounds/clips';
import { confirm } from '@/stores/confirm';

export function MySoundMenu({ clip: { id, name } }: { clip: Clip }) {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  const change = useChangeSound(id);
  const deletion = useDeleteSound();

  async function askAndDelete() {
    const confirmed = await confirm({
      title: t('sounds.mine.deleteTitle', { name }),
      message: t('sounds.mine.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) deletion.mutate(id);
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => setRenaming(true) },
          { label: t('common.delete'), icon: Trash, destructive: true, onPress: () => void askAndDelete() },
        ]}
      />
      <NameSheet
        title={t('sounds.mine.rename')}
        label={t('sounds.mine.name')}
        name={name}
        longest={LIMITS.soundName}
        open={renaming}
        onSave={(newName) => change.mutateAsync({ name: newName })}
        onClose={() => setRenaming(false)}
      />
    </>
  );
}
