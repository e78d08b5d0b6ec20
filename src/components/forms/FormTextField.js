import { useController } from 'react-hook-form';
import { validateText } from '../../domain';
import { strings } from '../../translations';
import { TextField } from './TextField';

/** A `TextField` bound to react-hook-form and validated against one of the API's length limits. */
export function FormTextField({
  control,
  name,
  limits,
  requiredMessage,
  ...textFieldProps
}) {
  const messages = {
    required: requiredMessage,
    tooLong: strings.common.tooLong(limits.max),
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => messages[validateText(text, limits)] },
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      maxCharacters={limits.max}
      {...textFieldProps}
    />
  );
}
