import { Notice } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/services/connection';

export function OfflineBanner({ consequence }: { consequence: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice inset icon="cloud-offline-outline" text={`You’re offline. ${consequence}`} />
  );
}
