import type { Episode, EpisodeChange } from '@mynah/core/api/episodes';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotesByAi } from '@/components/ai/NotesByAi';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/theme';

export function ShowNotesField({ episode, control }: { episode: Episode; control: Control<Required<EpisodeChange>> }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    formState: { isSubmitting },
  } = useController({ control, name: 'showNotes' });
  return (
    <View style={styles.field}>
      <TextField
        control={control}
        name="showNotes"
        label={t('publish.showNotes')}
        placeholder={t('publish.showNotesPrompt')}
        style={styles.input}
        optional
        multiline
      />
      <NotesByAi episode={episode} value={value} onChange={onChange} isSaving={isSubmitting} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm }, input: { minHeight: 168 } });
