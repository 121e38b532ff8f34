import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header } from '@/components/ui/Header';
import { useRecordingSession } from '@/hooks/useRecordingSession';
import { usePutOffSignIn } from '@/hooks/useSignInDue';
import { i18n } from '@/locales';
import { DeviceError } from '@/services/device/device-error';
import type { Arrival } from '@/services/drafts/arrivals';
import { blanksMessage, putBackBlanks } from '@/services/drafts/blanks';
import { editDraft } from '@/services/drafts/editing';
import { importFiles } from '@/services/drafts/importing';
import { useWorkspaceState } from '@/services/drafts/workspace';
import { toastError, useToast } from '@/stores/toast';
import { errorMessage } from '@/utils/errors';
import { Booth } from './Booth';
import { NoMicrophone } from './NoMicrophone';
import { RecorderWindow } from './RecorderWindow';
import { RecordingBadge } from './RecordingBadge';

interface Props {
  episodeId: string;
  /** Where in the episode the take goes, if not at the end. */
  atMs?: number;
  onAdded?: (segmentId: string) => void;
  onClose: () => void;
}

/** The usual words for a full disk say that saving failed, and here it did not. */
const reasonFor = (cause: unknown) =>
  cause instanceof DeviceError && cause.code === 'storage_full' ? i18n.t('recorder.outOfSpace') : errorMessage(cause);

/** Says what happened to a take that the creator did not ask for, if anything did. */
function tellOfTake(episodeId: string, { id, blanks }: Pick<Arrival, 'id' | 'blanks'>, cause: unknown) {
  const cutShort = cause ? i18n.t('recorder.cutShort', { reason: reasonFor(cause) }) : undefined;
  const message = [cutShort, blanksMessage(blanks)].join(' ').trim();
  const action = blanks && {
    label: i18n.t('common.undo'),
    onPress: () => editDraft(episodeId, (segments) => putBackBlanks(segments, id, blanks)),
  };
  if (message) useToast.setState({ shown: { message, failed: Boolean(cause), action } });
}

function OpenRecorder({ episodeId, atMs, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const session = useRecordingSession(episodeId, atMs);
  const title = useWorkspaceState(({ drafts }) => drafts[episodeId]?.title);
  const isBlocked = useStore(session.store, ({ phase }) => phase === 'blocked');
  const outcome = useStore(session.store, (state) => state.outcome);
  const stop = () => session.stop();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePutOffSignIn();

  const leave = useEffectEvent(({ segmentId, cause }: NonNullable<typeof outcome>) => {
    onClose();
    if (!segmentId) return cause ? toastError(cause) : undefined;
    onAdded?.(segmentId);
    tellOfTake(episodeId, session.store.getState().arrival ?? { id: segmentId }, cause);
  });
  useEffect(() => {
    if (outcome) leave(outcome);
  }, [outcome]);

  async function importInstead() {
    const added = await importFiles(episodeId);
    if (added.length > 0) onClose();
  }

  return (
    <RecorderWindow title={t('recorder.title')} onClose={stop}>
      <Header
        title={t('recorder.title')}
        subtitle={title}
        exit="down"
        onExit={stop}
        actions={<RecordingBadge session={session} />}
      />
      {isBlocked ? (
        <NoMicrophone session={session} onImport={() => void importInstead()} />
      ) : (
        <Booth session={session} />
      )}
    </RecorderWindow>
  );
}

/** Records one take into an episode. However it is left, what was said is kept. */
export function Recorder({ visible, ...props }: Props & { visible: boolean }) {
  return visible ? <OpenRecorder {...props} /> : null;
}
