import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import type { Option } from './OptionSheet';
import { Select } from './Select';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  options: readonly Option<string>[];
  placeholder?: string;
}

/** A labelled select for one value of a `useSchemaForm`. */
export function SelectField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, hint, optional, ...select } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={select.label} hint={hint} optional={optional} error={fieldState.error && t('forms.choose')}>
      <Select<string> value={field.value} onChange={field.onChange} invalid={fieldState.invalid} {...select} />
    </Field>
  );
}
