import { LIMITS, signUpInput } from '@cratefold/contracts';
import { Page } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { EMAIL_FIELD, HANDLE_FIELD, PASSWORD_FIELD } from '../components/fields';
import { SignUpContext } from '../hooks/useSignUpFlow';

export function SignUpScreen(): ReactElement {
  const form = useForm({
    schema: signUpInput,
    initialValues: { email: '', password: '', handle: '' },
    onSubmit: useRequiredContext(SignUpContext),
  });

  return (
    <BackScreen title="Create an account">
      <Page>
        <FormField form={form} name="email" {...EMAIL_FIELD} hint="Never shown to other people." />
        <FormField
          form={form}
          name="password"
          {...PASSWORD_FIELD}
          autoComplete="new-password"
          hint={`${LIMITS.passwordMin} characters or more.`}
        />
        <FormField form={form} name="handle" {...HANDLE_FIELD} onSubmitEditing={form.submit} />
        <Submit form={form} label="Sign up" />
      </Page>
    </BackScreen>
  );
}
