import { LIMITS } from '@mynah/core/limits';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '@/components/ui/NameSheet';
import { saveDisplayName } from '@/services/social/display-name';
import { useUser } from '@/stores/session';

interface Props {
  open: boolean;
  onClose: () => void;
  onSaved?: () => void;
}

export function DisplayNameSheet({ onSaved, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('social.nameTitle')}
      label={t('social.name')}
      hint={t('social.nameHint')}
      name={useUser()?.displayName}
      longest={LIMITS.displayName}
      onSave={(name) => saveDisplayName(name).then(onSaved)}
      {...sheet}
    />
  );
}
