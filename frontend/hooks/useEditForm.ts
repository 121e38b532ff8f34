import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from './useSchemaForm';

const isSame = (one: unknown, other: unknown) => String(one).trim() === String(other).trim();

/**
 * A form over something that the server keeps. It follows `stored` until the user types, and hands over only the
 * fields that they changed, so an old copy on this device never overwrites someone else's edit.
 */
export function useEditForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  stored: NoInfer<Input>,
  onSubmit: (changes: Partial<Output>) => unknown,
) {
  const form = useSchemaForm(schema, {
    defaultValues: stored as DefaultValues<Input>,
    onSubmit(values): unknown {
      const edited = differingFrom(form.formState.defaultValues);
      return onSubmit(
        Object.fromEntries(Object.entries(values).filter(([name]) => edited.includes(name))) as Partial<Output>,
      );
    },
  });

  function differingFrom(values: FieldValues = {}): string[] {
    const typed = form.getValues();
    return Object.keys(stored).filter((name) => !isSame(typed[name], values[name]));
  }

  const follow = useEffectEvent(() => {
    const edited = differingFrom(form.formState.defaultValues);
    const hasUnsaved = differingFrom(stored).some((name) => edited.includes(name));
    if (!form.submitting && !hasUnsaved) form.reset(stored, { keepErrors: true, keepIsSubmitted: true });
  });
  const version = JSON.stringify(stored);
  useEffect(() => follow(), [version, form.submitting]);

  return form;
}
