import { sendPasswordReset, sendSignInLink, type Client } from '@cratefold/api';
import { emailInput, LIMITS } from '@cratefold/contracts';
import { EmptyState, Page, Text } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';
import type { VisitorScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';

import { EMAIL_FIELD } from '../components/fields';

export function ResetPasswordScreen({ route }: VisitorScreenProps<'ResetPassword'>): ReactElement {
  return (
    <SendMailScreen
      title="Reset password"
      promise="If the address has an account, it gets a link for choosing a new password."
      email={route.params.email}
      send={sendPasswordReset}
    />
  );
}

export function SignInByLinkScreen({ route }: VisitorScreenProps<'SignInByLink'>): ReactElement {
  return (
    <SendMailScreen
      title="Sign in by link"
      promise={`No password needed: open the link on this phone within ${LIMITS.signInCodeMinutes} minutes.`}
      email={route.params.email}
      send={sendSignInLink}
    />
  );
}

interface SendMailScreenProps {
  title: string;
  promise: string;
  email: string;
  send: (client: Client, email: string) => Promise<void>;
}

function SendMailScreen({ title, promise, email, send }: SendMailScreenProps): ReactElement {
  const { client } = useServices();
  const [isSent, setIsSent] = useState(false);
  const form = useForm({
    schema: emailInput,
    initialValues: { email },
    onSubmit: (values) => send(client, values.email).then(() => setIsSent(true)),
  });

  return (
    <BackScreen title={title}>
      {isSent ? (
        <EmptyState
          icon="mail-outline"
          title="Check your e-mail"
          message={promise}
          action={{ label: 'Send another', tone: 'secondary', onPress: () => setIsSent(false) }}
        />
      ) : (
        <Page>
          <Text color="secondary">{promise}</Text>
          <FormField form={form} name="email" {...EMAIL_FIELD} onSubmitEditing={form.submit} />
          <Submit form={form} label="Send link" />
        </Page>
      )}
    </BackScreen>
  );
}
