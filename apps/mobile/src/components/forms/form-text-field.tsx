import { TextField, type TextFieldProps } from '@kalitka/ui';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { getFieldErrorMessage } from '@/i18n/error-messages';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<TextFieldProps, 'error' | 'onBlur' | 'onChangeText' | 'ref' | 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form. Error messages are keys of `fields` in errors.json. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getFieldErrorMessage(fieldState.error?.message)}
    />
  );
}
