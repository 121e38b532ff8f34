import type { ShowDetails } from '@mynah/core/api/catalog';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useMessageCreator } from '@/hooks/useThreads';
import { withAccount } from '@/services/sign-in';

export function MessageCreatorButton({ show, style }: { show: ShowDetails; style: ButtonProps['style'] }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMessageCreator();
  if (show.role === 'owner') return null;
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('messages.messageCreator')}
      loading={isPending}
      style={style}
      onPress={() => withAccount(() => mutate(show.id))}
    />
  );
}
