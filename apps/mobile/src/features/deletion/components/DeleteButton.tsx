import { Button, Notice, Stack } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/services/connection';

import { useDeletion } from '../hooks/useDeletion';

interface DeleteButtonProps {
  label: string;
  typedHandle?: string;
  disabled?: boolean;
}

export function DeleteButton({
  label,
  typedHandle = '',
  disabled,
}: DeleteButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const { start, isRunning, problem } = useDeletion();
  return (
    <Stack>
      {problem ? <Notice tone="danger" text={`The deletion did not finish. ${problem}`} /> : null}
      {!isOnline && (
        <Notice icon="cloud-offline-outline" text="You’re offline. Deleting needs a connection." />
      )}
      <Button
        tone="danger"
        label={isRunning ? 'Deleting…' : label}
        busy={isRunning}
        disabled={disabled || !isOnline}
        onPress={() => start(typedHandle)}
      />
    </Stack>
  );
}
