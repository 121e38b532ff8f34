import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that tells each of its callers whether it is the latest of them to have appeared. */
export function createStack() {
  const useStack = create<{ ids: string[] }>(() => ({ ids: [] }));

  return function useIsTopmost(present = true) {
    const id = useId();
    useEffect(() => {
      if (!present) return;
      useStack.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id, present]);
    return useStack(({ ids }) => ids.at(-1) === id);
  };
}
