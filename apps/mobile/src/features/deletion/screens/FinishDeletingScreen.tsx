import { Button, EmptyState, Page, Screen } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/features/session';

import { DeleteButton } from '../components/DeleteButton';
import { useDeletion } from '../hooks/useDeletion';

export function FinishDeletingScreen(): ReactElement {
  const session = useSessionStore();
  const { isRunning } = useDeletion();
  return (
    <Screen title="Delete my account">
      <Page>
        <EmptyState
          icon="trash-outline"
          title={isRunning ? 'Removing your data' : 'Your account is partly deleted'}
          message="Your profile is already gone. If you leave now, the rest is removed within the hour."
        />
        <DeleteButton label="Finish deleting" />
        {!isRunning && (
          <Button tone="secondary" label="Sign out" onPress={() => session.signOut()} />
        )}
      </Page>
    </Screen>
  );
}
