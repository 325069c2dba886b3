import { signIn } from '@cratefold/api';
import { signInInput } from '@cratefold/contracts';
import { Button, Inline, Page, Screen } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';
import type { VisitorScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';

import { EMAIL_FIELD, PASSWORD_FIELD } from '../components/fields';
import { Wordmark } from '../components/Wordmark';

export function SignInScreen({ navigation }: VisitorScreenProps<'SignIn'>): ReactElement {
  const { client } = useServices();
  const form = useForm({
    schema: signInInput,
    initialValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn(client, credentials),
  });
  const { email } = form.values;

  return (
    <Screen>
      <Page>
        <Wordmark />
        <FormField form={form} name="email" {...EMAIL_FIELD} />
        <FormField
          form={form}
          name="password"
          {...PASSWORD_FIELD}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Sign in" />
        <Button
          tone="secondary"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Inline wrap centered rowGap={0}>
          <Button
            tone="ghost"
            label="E-mail me a link"
            onPress={() => navigation.navigate('SignInByLink', { email })}
          />
          <Button
            tone="ghost"
            label="Forgot password?"
            onPress={() => navigation.navigate('ResetPassword', { email })}
          />
        </Inline>
      </Page>
    </Screen>
  );
}
