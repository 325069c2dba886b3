import type { Form } from '@/hooks/useForm';

/** The `value` and `onChange` that tie a switch, a choice or the stars to a form's field. */
export function bind<Values, Name extends keyof Values & string>(
  form: Form<Values>,
  name: Name,
): { value: Values[Name]; onChange: (value: Values[Name]) => void } {
  return { value: form.values[name], onChange: (value) => form.setFieldValue(name, value) };
}
