import { planMix } from '@mynah/core/mix/plan';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Recorder } from '@/components/recorder/Recorder';
import { useKeptThroughBack } from '@/hooks/useBackCloses';
import type { useDraft } from '@/hooks/useDraft';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { useMerge } from '@/hooks/useMerge';
import { usePodcastTheme } from '@/hooks/usePodcastTheme';
import { usePreview } from '@/hooks/usePreview';
import { redo, undo } from '@/services/drafts/editing';
import { importFiles } from '@/services/drafts/importing';
import { space } from '@/theme';
import { AddBar } from './AddBar';
import { DropZone } from './DropZone';
import { MergeNotice } from './merge/MergeNotice';
import { MergeSheet } from './merge/MergeSheet';
import { Overview } from './Overview';
import { Pane } from './Pane';
import { SaveNotice } from './SaveNotice';
import { SegmentList } from './SegmentList';
import { studioActions } from './studio-actions';
import { StudioContext } from './studio-context';
import { StudioHeader } from './StudioHeader';
import { usePane } from './usePane';
import { useStudioKeys } from './useStudioKeys';

/** The Studio, once its draft is open. */
export function Workbench({ episodeId, draft }: { episodeId: string; draft: ReturnType<typeof useDraft> }) {
  const { segments, sources } = draft;
  const desktop = useIsDesktop();
  const plan = useMemo(() => planMix(segments, sources), [segments, sources]);
  const preview = usePreview(plan);
  const pane = usePane(segments);
  const { setOpened } = pane;
  const studio = useMemo(() => studioActions(episodeId, preview, setOpened), [episodeId, preview, setOpened]);
  const merging = useMerge(episodeId);
  const [mergeOpen, setMergeOpen] = useState(false);
  const [recording, setRecording] = useState<{ atMs?: number }>();
  const [addedId, setAddedId] = useState<string>();
  usePodcastTheme(episodeId);
  useKeptThroughBack();

  useStudioKeys({
    sheets: !desktop && pane.shows === 'editor' ? 1 : 0,
    play: preview.toggle,
    undo: () => undo(episodeId),
    redo: () => redo(episodeId),
    leave: desktop && pane.segment ? pane.close : undefined,
  });

  const addFiles = useCallback(
    (dropped?: File[]) => void importFiles(episodeId, { dropped }).then((ids) => setAddedId(ids.at(-1))),
    [episodeId],
  );

  function merge() {
    preview.pause();
    merging.start();
    setMergeOpen(true);
  }

  const hasAudio = plan.durationMs > 0;
  return (
    <StudioContext value={studio}>
      <View style={styles.panes}>
        <View style={styles.main}>
          <StudioHeader draft={draft} status={merging.episode?.status} onMerge={hasAudio ? merge : undefined} />
          <View style={styles.top}>
            <SaveNotice draft={draft} />
            {hasAudio && <Overview plan={plan} sources={sources} onRecordAt={(atMs) => setRecording({ atMs })} />}
            <MergeNotice merging={merging} onOpen={() => setMergeOpen(true)} />
          </View>
          <SegmentList segments={segments} sources={sources} openId={pane.segment?.id} addedId={addedId} />
          <AddBar
            onImport={addFiles}
            onRecord={() => setRecording({})}
            onSounds={desktop && pane.shows === 'sounds' ? undefined : pane.openSounds}
          />
          <DropZone onDrop={addFiles} />
        </View>
        <Pane pane={pane} segments={segments} sources={sources} />
      </View>
      <Recorder
        episodeId={episodeId}
        visible={!!recording}
        atMs={recording?.atMs}
        onAdded={setAddedId}
        onClose={() => setRecording(undefined)}
      />
      <MergeSheet
        title={draft.title}
        segments={segments}
        merging={merging}
        open={mergeOpen}
        onClose={() => setMergeOpen(false)}
      />
    </StudioContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  top: { gap: space.sm, padding: space.md, paddingBottom: space.sm },
});
