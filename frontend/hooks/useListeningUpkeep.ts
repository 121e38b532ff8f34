import { useEffect } from 'react';
import { keepDownloading } from '@/services/downloads/upkeep';
import { keepSending } from '@/services/outbox/sending';
import { lookAfterPlayer } from '@/services/player/upkeep';

/** Runs the player, the downloads and the outbox, whichever screen is open. */
export function useListeningUpkeep() {
  useEffect(() => lookAfterPlayer(), []);
  useEffect(() => keepDownloading(), []);
  useEffect(() => keepSending(), []);
}
