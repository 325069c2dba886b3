import { describeError, isNetworkError, signInWithCode } from '@cratefold/api';
import { Button, EmptyState, Screen, showToast, Stack } from '@cratefold/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/services/services';

const PASSWORD_ENDED =
  'This address had a password that was never verified. It no longer works, and its other sessions are signed out.';

export function OpeningLinkScreen({
  code,
  onDone,
}: {
  code: string;
  onDone: () => void;
}): ReactElement {
  const { client } = useServices();
  const { mutate, error } = useMutation({
    mutationFn: () => signInWithCode(client, code),
    onSuccess: ({ endedPassword }) => {
      onDone();
      if (endedPassword) showToast(PASSWORD_ENDED, { staysUntilRead: true });
    },
  });
  useEffect(() => mutate(), [mutate]);

  return (
    <Screen>
      <Stack fill centered>
        {error ? (
          <EmptyState
            icon="link-outline"
            title="That link didn’t work"
            message={describeError(error)}
          >
            {isNetworkError(error) && <Button label="Retry" onPress={mutate} />}
            <Button tone="secondary" label="Back to sign-in" onPress={onDone} />
          </EmptyState>
        ) : (
          <EmptyState icon="key-outline" title="Signing you in…" />
        )}
      </Stack>
    </Screen>
  );
}
