import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { useIsBuffering } from '@/hooks/usePlayer';

/** Why an episode that should be sounding is not, if it is only waiting. */
export function useWaitingText(episodeId: string) {
  const { t } = useTranslation();
  const online = useOnline();
  const buffering = useIsBuffering(episodeId);
  if (!buffering) return undefined;
  return t(online ? 'player.buffering' : 'player.waitingForConnection');
}
