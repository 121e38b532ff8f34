import type { Segment } from '@mynah/core/arrangement/segment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useUpload } from '@/hooks/useUpload';
import { retryUpload, saveLocalCopy } from '@/services/drafts/uploads';
import { errorMessage } from '@/utils/errors';
import { colorOf, titleOf } from './segment-look';
import { useStudio } from './studio-context';

interface Props {
  segment: Segment;
  sourceId: string;
  /** Says which segment it is about, where no card does. */
  titled?: boolean;
  /** A refused file was removed, or is being sent again. */
  onMended?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** How far a segment's audio is on its way to the server, or why it was refused. Nothing once it is there. */
export function UploadStatus({ segment, sourceId, titled, onMended, style }: Props) {
  const { t } = useTranslation();
  const { remove } = useStudio();
  const upload = useUpload(sourceId);
  if (!upload) return null;
  const { state, progress } = upload;
  const name = titleOf(segment);
  const mending = (mend: () => void) => () => {
    mend();
    onMended?.();
  };
  return (
    <View style={[styles.status, style]}>
      {titled && (
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
      )}
      {state === 'refused' ? (
        <View>
          <Text variant="summary" color="danger" role="alert">
            {t('studio.upload.refused', { reason: errorMessage(upload.error) })}
          </Text>
          <View style={styles.actions}>
            <Chip label={t('common.retry')} onPress={mending(() => retryUpload(sourceId))} />
            <Chip label={t('studio.upload.saveCopy')} onPress={() => void saveLocalCopy(sourceId)} />
            <Chip label={t('studio.remove')} onPress={mending(() => remove(segment))} />
          </View>
        </View>
      ) : (
        <>
          {state !== 'waiting' && (
            <ProgressBar
              label={t('studio.upload.progress', { name })}
              value={progress}
              color={colorOf(segment)}
              height={3}
            />
          )}
          <Text variant="caption" tabular>
            {t(`studio.upload.${state}`, { progress })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -6 },
});
