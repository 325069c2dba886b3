import { EmptyState, Screen, Stack } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/features/session';

export function FarewellScreen(): ReactElement {
  const session = useSessionStore();
  return (
    <Screen>
      <Stack fill centered>
        <EmptyState
          icon="checkmark"
          title="Your account is deleted"
          message="Your data is gone from Cratefold and from this phone. Thank you for listening with us."
          action={{ label: 'Done', onPress: () => session.dismissFarewell() }}
        />
      </Stack>
    </Screen>
  );
}
