import { newSoundSchema } from '@mynah/core/api/library';
import type { Segment } from '@mynah/core/arrangement/segment';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { titleOf } from '@/components/studio/segment-look';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSaveSound } from '@/hooks/useMySounds';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { isUnsent, mediaIdOf } from '@/services/drafts/draft';
import { whenOnServer } from '@/services/drafts/sync';
import { currentWorkspace, draftWithFile } from '@/services/drafts/workspace';
import { toast } from '@/stores/toast';

const KINDS = newSoundSchema.shape.kind.options;

async function whenUploaded(sourceId: string) {
  const draft = draftWithFile(currentWorkspace().getState(), sourceId);
  if (draft && isUnsent(draft.files[sourceId])) await whenOnServer(draft.id);
}

function SoundForm({ segment, onClose }: { segment: Segment; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSaveSound();
  const sourceId = mediaIdOf(segment);
  const { trimStartMs, trimEndMs, cuts } = segment;
  const form = useSchemaForm(newSoundSchema, {
    defaultValues: { sourceId, name: titleOf(segment), kind: segment.kind === 'music' ? 'music' : 'sfx' },
    async onSubmit(sound) {
      await whenUploaded(sourceId);
      await save.mutateAsync({ ...sound, part: { trimStartMs, trimEndMs, cuts } });
      toast(t('sounds.mine.saved', { name: sound.name }));
      onClose();
    },
  });
  const { value: kind, onChange: setKind } = useController({ control: form.control, name: 'kind' }).field;
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('sounds.mine.name')}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <View>
        <SectionLabel title={t('sounds.mine.kind')} />
        <Segmented
          label={t('sounds.mine.kind')}
          options={KINDS.map((value) => ({ value, label: t(`sounds.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Text variant="summary">{t(`sounds.mine.kindDetails.${kind}`)}</Text>
      </View>
      <Notice message={form.error} />
      <Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />
    </>
  );
}

/** Saves a segment's recording or import, as it is cropped and cut, to "Mine". It is open while it has a segment. */
export function SaveSoundSheet({ segment, onClose }: { segment: Segment | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sounds.mine.save')} open={segment !== undefined} onClose={onClose}>
      {segment && <SoundForm segment={segment} onClose={onClose} />}
    </Sheet>
  );
}
