import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues, Output> extends FieldProps, InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the text fails one of the schema's own patterns or rules, whose messages are in English. */
  ruleError?: string;
}

/** A labelled input for one value of a `useSchemaForm`. */
export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, hint, optional, ruleError, onChangeText, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const brokeRule = error?.type === 'invalid_format' || error?.type === 'custom';
  return (
    <Field label={input.label} hint={hint} optional={optional} error={(brokeRule && ruleError) || error?.message}>
      <Input
        ref={ref}
        value={value ?? ''}
        invalid={error !== undefined}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...input}
      />
    </Field>
  );
}
