import type { NewSound, SoundChange } from '@mynah/core/api/library';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { libraryApi } from '@/services/api/library';

const queryKey = ['sounds'];

export const useMySounds = () => useQuery({ queryKey, queryFn: libraryApi.mine });

function useChange<Input>(mutationFn: (input: Input) => Promise<unknown>, meta?: { quiet: boolean }) {
  const client = useQueryClient();
  return useMutation({ mutationFn, meta, onSuccess: () => client.invalidateQueries({ queryKey }) });
}

export const useSaveSound = () => useChange<NewSound>(libraryApi.save, { quiet: true });

export const useChangeSound = (id: string) =>
  useChange((change: SoundChange) => libraryApi.change(id, change), { quiet: true });

export const useDeleteSound = () => useChange(libraryApi.delete);
