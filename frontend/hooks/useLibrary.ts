import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { BUNDLED_CLIPS, isBundled, libraryQuery, type Clip } from '@/services/sounds/clips';
import { useOnline } from './useOnline';

const SLOW_MS = 2500;
const WATCH_EVERY_MS = 15_000;

/**
 * The library's clips. They are never missing: the bundled ones are there until the server answers, and come first
 * while it is out of reach. With `watch`, clips that the server gains appear by themselves.
 */
export function useLibrary({ watch = false } = {}) {
  const client = useQueryClient();
  const isOnline = useOnline();
  const query = useQuery({ ...libraryQuery, refetchInterval: watch && WATCH_EVERY_MS });
  const { data, isError, failureCount, errorUpdateCount } = query;
  const [hasWaited, setHasWaited] = useState(false);
  const [isRetrying, setIsRetrying] = useState(false);

  useEffect(() => {
    if (data) return;
    const timer = setTimeout(() => setHasWaited(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, [data]);

  const isOutOfReach = !isOnline || isError || (!data && (hasWaited || failureCount + errorUpdateCount > 0));
  const clips = useMemo(
    (): readonly Clip[] =>
      data && !isOutOfReach ? data : [...BUNDLED_CLIPS, ...(data ?? []).filter((clip) => !isBundled(clip))],
    [data, isOutOfReach],
  );

  async function retry() {
    setIsRetrying(true);
    // A first call that hangs would otherwise be waited for, not made again.
    await client.cancelQueries(libraryQuery);
    await client.refetchQueries(libraryQuery);
    setIsRetrying(false);
  }

  return { clips, isLoading: !data && !isOutOfReach, isOutOfReach, isRetrying, retry };
}

export type Library = ReturnType<typeof useLibrary>;
