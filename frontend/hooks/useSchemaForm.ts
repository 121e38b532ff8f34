import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '@/locales';
import { useUser } from '@/stores/session';
import { errorMessage } from '@/utils/errors';
import { useKeptThroughSignIn } from './useKeptThroughSignIn';

function describeIssue(issue: z.core.$ZodRawIssue) {
  if (issue.code === 'invalid_value') return i18n.t('forms.choose');
  if (issue.input === undefined || issue.input === '') return i18n.t('forms.required');
  if (issue.code === 'too_big' && issue.origin === 'string') return i18n.t('forms.tooLong', { most: issue.maximum });
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('forms.email');
  if (issue.code === 'invalid_format' && issue.format === 'url') return i18n.t('forms.url');
  return i18n.t('forms.invalid');
}

interface Options<Input, Output> {
  defaultValues: DefaultValues<Input>;
  /** What this throws becomes the form's `error`, and the typed values stay. */
  onSubmit: (values: Output) => unknown;
  /** For a form that adds to a list: a success empties it, unless the next entry has been begun. */
  adds?: boolean;
}

/** A form that is checked by the same schema as the server's route, with its errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, onSubmit, adds }: Options<NoInfer<Input>, NoInfer<Output>>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
  useKeptThroughSignIn(form);
  const busy = useRef(false);

  /** `next` is part of the submission: it follows `onSubmit`, and fails in the same way. */
  function submitThen(next?: () => unknown) {
    if (busy.current) return;
    busy.current = true;
    form
      .handleSubmit(async (values) => {
        const sent = form.getValues();
        await onSubmit(values);
        await next?.();
        const keepValues = !adds || JSON.stringify(form.getValues()) !== JSON.stringify(sent);
        form.reset(adds ? defaultValues : sent, { keepValues, keepFieldsRef: true });
      })()
      .catch((error: unknown) => form.setError('root', { message: errorMessage(error) }))
      .finally(() => (busy.current = false));
  }

  // A limit that the form has met no longer holds once Pro is bought.
  const plan = useUser()?.plan;
  const { clearErrors } = form;
  useEffect(() => clearErrors('root'), [clearErrors, plan]);

  const { isSubmitting, dirtyFields, errors } = form.formState;
  return {
    ...form,
    submit: () => submitThen(),
    submitThen,
    submitting: isSubmitting,
    error: errors.root?.message,
    /** For `useLeaveGuard`. It stays true during a save, which may yet fail. */
    unsaved: Object.keys(dirtyFields).length > 0,
  };
}
