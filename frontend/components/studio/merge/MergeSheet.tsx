import type { Arrangement } from '@mynah/core/arrangement/segment';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Merging } from '@/hooks/useMerge';
import { useOnline } from '@/hooks/useOnline';
import { mediaIdOf } from '@/services/drafts/draft';
import { uploadRefusal } from '@/services/drafts/uploads';
import { useWorkspaceState } from '@/services/drafts/workspace';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { UploadStatus } from '../UploadStatus';
import { MergedAudio } from './MergedAudio';
import { STAGE_LOOKS } from './stage-looks';

const OFFLINE_LOOK = { icon: WifiOff, color: 'effects' } as const;

function Summary({ merging: { stage, progress, error }, segments }: Pick<Props, 'merging' | 'segments'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const isToldBelow = useWorkspaceState((state) =>
    segments.some((segment) => uploadRefusal(state, mediaIdOf(segment)) === error),
  );
  if (stage === 'none') return null;
  const cutOff = !online && (stage === 'waiting' || stage === 'running');
  const message = stage === 'failed' ? errorMessage(error) : t(`merge.${stage}Message`);
  return (
    <View style={styles.summary}>
      <IconDisc {...(cutOff ? OFFLINE_LOOK : STAGE_LOOKS[stage])} size={56} />
      <Text variant="heading" role="heading" aria-level={3} align="center" tabular style={styles.title}>
        {cutOff ? t('common.offline') : t(`merge.${stage}`, { progress })}
      </Text>
      {!isToldBelow && (
        <Text color="secondary" align="center" role="status">
          {cutOff ? t(`merge.offline.${stage}`) : message}
        </Text>
      )}
    </View>
  );
}

function Uploads({ merging, segments }: Pick<Props, 'merging' | 'segments'>) {
  const bySource = new Map(segments.map((segment) => [mediaIdOf(segment), segment]));
  return [...bySource].map(([sourceId, segment]) => (
    <UploadStatus key={sourceId} segment={segment} sourceId={sourceId} titled onMended={merging.start} />
  ));
}

interface Props {
  title: string;
  segments: Arrangement;
  merging: Merging;
  open: boolean;
  onClose: () => void;
}

/** A merge from start to finish. Closing the sheet leaves it running. */
export function MergeSheet({ title, segments, merging, open, onClose }: Props) {
  const { t } = useTranslation();
  const { stage, progress, episode } = merging;

  function close() {
    merging.dismiss();
    onClose();
  }

  function cancel() {
    merging.cancel();
    onClose();
  }

  function goOn(episodeId: string) {
    close();
    router.dismissTo(`/publish/${episodeId}`);
  }

  const again = <Button label={t('merge.again')} onPress={merging.start} />;
  return (
    <Sheet title={title} open={open && stage !== 'none'} onClose={close}>
      <Summary merging={merging} segments={segments} />
      {stage === 'running' && <ProgressBar label={t('merge.progress')} value={progress} height={8} />}
      {(stage === 'waiting' || stage === 'failed') && <Uploads merging={merging} segments={segments} />}
      {(stage === 'waiting' || stage === 'running') && (
        <Button variant="secondary" label={t('merge.cancel')} onPress={cancel} />
      )}
      {(stage === 'done' || stage === 'stale') && episode && (
        <MergedAudio title={title} merge={episode.merge}>
          {stage === 'done' ? <Button label={t('publish.next')} onPress={() => goOn(episode.id)} /> : again}
        </MergedAudio>
      )}
      {stage === 'failed' && again}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, paddingHorizontal: space.md, paddingBottom: space.xs },
  title: { marginTop: 6 },
});
