import { line } from '@mynah/core/api/common';
import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface FormProps {
  label: string;
  hint?: string;
  name?: string;
  longest: number;
  /** The sheet closes once this has finished. If it throws, the sheet shows why and keeps the text. */
  onSave: (name: string) => unknown;
  onClose: () => void;
}

export function NameForm({ label, hint, name = '', longest, onSave, onClose }: FormProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ name: line(longest) }), {
    defaultValues: { name },
    async onSubmit(values) {
      await onSave(values.name);
      onClose();
    },
  });

  // In a browser, a sheet under this one takes the focus back for as long as this one is opening.
  const hasOpened = useDeferredValue(true, false);
  const { setFocus } = form;
  useEffect(() => {
    if (hasOpened) setFocus('name');
  }, [hasOpened, setFocus]);

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.error} />
      <Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />
    </>
  );
}

/** Asks for one line of text, to name or rename something. */
export function NameSheet({ title, open, ...form }: FormProps & { title: string; open: boolean }) {
  return (
    <Sheet title={title} open={open} onClose={form.onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}
