import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { isRefused, useSession, useUser } from '@/stores/session';

/** What was typed into a layer's forms when it made way for Sign in, by the values that each form began with. */
export const SetAsideContext = createContext<Map<string, FieldValues> | undefined>(undefined);

/** The value for a layer's `SetAsideContext`. It empties when the layer closes, or another account signs in. */
export function useSetAside(open: boolean) {
  const [setAside] = useState(() => new Map<string, FieldValues>());
  const userId = useUser()?.id;
  useEffect(() => setAside.clear(), [setAside, open, userId]);
  return setAside;
}

/** A hidden layer loses its children, so a form in one leaves its values with the layer and takes them back. */
export function useKeptThroughSignIn<Input extends FieldValues, Output>(form: UseFormReturn<Input, unknown, Output>) {
  const setAside = use(SetAsideContext);
  const takeBack = useEffectEvent(() => {
    const key = JSON.stringify(form.formState.defaultValues);
    const typed = setAside?.get(key);
    setAside?.delete(key);
    if (typed) form.reset(typed as Input, { keepDefaultValues: true, keepFieldsRef: true });
    return () => void (isRefused(useSession.getState()) && setAside?.set(key, form.getValues()));
  });
  useEffect(() => takeBack(), []);
}
