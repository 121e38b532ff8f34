import { isSameTitle, type Podcast } from '@mynah/core/api/podcasts';
import { LIMITS } from '@mynah/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeletePodcast } from '@/hooks/usePodcasts';
import { toast } from '@/stores/toast';
import { errorMessage } from '@/utils/errors';

interface Props {
  podcast: Podcast;
  open: boolean;
  onDeleted: () => void;
  onClose: () => void;
}

function Confirmation({ podcast: { id, title }, onDeleted }: Pick<Props, 'podcast' | 'onDeleted'>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const deletion = useDeletePodcast(id, () => {
    toast(t('podcastEditor.deleted'));
    onDeleted();
  });

  return (
    <>
      <Text color="secondary">{t('podcastEditor.deleteMessage', { days: LIMITS.deletedPodcastDays })}</Text>
      <Text variant="label" selectable>
        {t('podcastEditor.typeTitle', { title })}
      </Text>
      <Input label={t('podcastEditor.titleToConfirm')} value={typed} autoCorrect={false} onChangeText={setTyped} />
      {deletion.error && <Notice message={errorMessage(deletion.error)} />}
      <Button
        variant="danger"
        label={t('podcastEditor.deleteForGood')}
        disabled={!isSameTitle(typed, title)}
        loading={deletion.isPending}
        onPress={() => deletion.mutate(typed)}
      />
    </>
  );
}

export function DeletePodcastSheet({ podcast, onDeleted, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('podcastEditor.deleteTitle')} {...sheet}>
      <Confirmation podcast={podcast} onDeleted={onDeleted} />
    </Sheet>
  );
}
