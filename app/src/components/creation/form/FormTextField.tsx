import type { ComponentProps, ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

import { useFormErrorText } from './useFormErrorText';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof TextField> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to a form whose error messages are keys of `uploads:errors`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  const describeFormError = useFormErrorText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...props}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={describeFormError(fieldState.error)}
        />
      )}
    />
  );
}
