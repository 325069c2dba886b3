import { Screen } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { Pending } from '@/components/remote/Pending';

/** Signed in, and waiting to hear whether there is a profile. The session keeps asking. */
export function ConnectingScreen(): ReactElement {
  return (
    <Screen title="Cratefold">
      <Pending />
    </Screen>
  );
}
