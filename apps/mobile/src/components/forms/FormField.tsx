import { TextField, type TextFieldProps } from '@cratefold/ui';
import type { ReactElement } from 'react';

import type { Form } from '@/hooks/useForm';

interface FormFieldProps<Values> extends TextFieldProps {
  form: Form<Values>;
  name: keyof Values & string;
}

export function FormField<Values>({ form, name, ...field }: FormFieldProps<Values>): ReactElement {
  const error = form.touched[name] ? form.errors[name] : undefined;
  return (
    <TextField
      value={String(form.values[name])}
      error={typeof error === 'string' ? error : undefined}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name)}
      {...field}
    />
  );
}
