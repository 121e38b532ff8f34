import { useEffect, useState } from 'react';
import { i18n } from '@/locales';
import { useServices } from '@/services/context';
import { destinationOf, type Arrival } from '@/services/drafts/arrivals';
import { mediaIdsOf, segmentsOfTakes, type Draft } from '@/services/drafts/draft';
import { newId } from '@/services/drafts/editing';
import { draftIn, useWorkspace } from '@/services/drafts/workspace';
import { extensionOf } from '@/services/files/file-store';
import { RecordingSession } from '@/services/recorder/session';
import { useRecorderChoices } from '@/stores/recorder';

function nextTake(draft: Draft, path: string, atMs: number | undefined): Arrival {
  const takes = [...draft.segments, ...segmentsOfTakes(draft.removed)].filter(({ kind }) => kind === 'recording');
  const label = i18n.t('recorder.take', { number: mediaIdsOf(takes).length + 1 });
  return {
    id: newId(),
    kind: 'recording',
    path,
    label,
    name: label + extensionOf(path),
    atMs,
    ...destinationOf(draft),
  };
}

async function chosenMicrophone() {
  await useRecorderChoices.loaded();
  return useRecorderChoices.getState().microphoneId;
}

/** Holds the microphone for as long as the component is there. If it goes in the middle of a take, the take is kept. */
export function useRecordingSession(episodeId: string, atMs: number | undefined) {
  const { recorder } = useServices();
  const workspace = useWorkspace();
  const [session] = useState(() => {
    const describeTake = (path: string) => nextTake(draftIn(workspace, episodeId)!, path, atMs);
    return new RecordingSession({ recorder, workspace, chosenMicrophone, describeTake });
  });

  useEffect(() => {
    session.open('countdown');
    return () => session.leave();
  }, [session]);

  return session;
}
