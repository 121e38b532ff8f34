import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenQuestion } from '@/stores/confirm';
import { Button } from './Button';
import { Layer } from './Layer';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

/** Shown by `confirm()`. */
export function ConfirmDialog({ question }: { question: OpenQuestion }) {
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  const { t } = useTranslation();
  const [choice, setChoice] = useState<boolean>();
  const cancel = () => setChoice(false);
  const buttons = (
    <>
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => setChoice(true)} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={cancel} />
    </>
  );
  return (
    <Layer title={title} open={choice === undefined} onClose={cancel} onClosed={() => answer(choice === true)}>
      <SheetPanel title={title} wholeTitle onClose={cancel} footer={buttons}>
        <Text color="secondary">{message}</Text>
      </SheetPanel>
    </Layer>
  );
}
