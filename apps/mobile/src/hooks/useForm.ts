import { describeError } from '@cratefold/api';
import { useFormik, yupToFormErrors, type FormikProps, type FormikValues } from 'formik';
import { useRef } from 'react';

import { requireConnection } from '@/services/connection';

export interface Form<Values> extends FormikProps<Values> {
  /** Why the last submission failed, in words for the user. */
  status?: string;
  submit: () => void;
  /** Says that nothing in the form is unsaved any more, so leaving it need not ask. */
  release: () => void;
  isReleased: () => boolean;
}

interface FormOptions<Values> {
  schema: {
    validate(values: unknown, options: { abortEarly: boolean }): Promise<Values>;
  };
  initialValues: NoInfer<Values>;
  worksOffline?: boolean;
  /** Gets the values as the schema cleans them. */
  onSubmit: (values: Values, release: () => void) => unknown;
}

export function useForm<Values extends FormikValues>({
  schema,
  initialValues,
  worksOffline,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const [isReleased, release] = useLatch();
  const clean = (values: Values): Promise<Values> => schema.validate(values, { abortEarly: false });

  const formik = useFormik<Values>({
    initialValues,
    // Formik's own `validationSchema` would turn empty text into undefined first.
    validate: (values) => clean(values).then(() => ({}), yupToFormErrors),
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        if (!worksOffline) requireConnection();
        await onSubmit(await clean(values), release);
      } catch (error) {
        setStatus(describeError(error));
      }
    },
  });

  function submit(): void {
    if (!formik.isSubmitting && !isReleased()) void formik.submitForm();
  }
  return { ...formik, submit, release, isReleased };
}

/** A flag that is seen at once, without waiting for a render. */
function useLatch(): [isSet: () => boolean, set: () => void] {
  const flag = useRef(false);
  return [
    () => flag.current,
    () => {
      flag.current = true;
    },
  ];
}
