import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { devicesApi } from '@/services/api/devices';
import { useServices } from '@/services/context';
import { keepRegistered } from '@/services/push/registration';

/** Keeps the server told of this device, and opens the episode of a tapped notification. */
export function usePushUpkeep() {
  const { push } = useServices();
  useEffect(() => keepRegistered(push), [push]);
  useEffect(() => push.onOpen((episodeId) => router.navigate(`/episode/${episodeId}`)), [push]);
}

/** True once the server has said that it cannot notify this kind of phone. */
export function useLacksSender() {
  const { platform } = useServices().push;
  const { data } = useQuery({
    queryKey: ['push-platforms'],
    queryFn: devicesApi.platforms,
    enabled: platform !== null,
  });
  return platform !== null && data?.includes(platform) === false;
}
