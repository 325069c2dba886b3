import { Notice } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/remote/OfflineBanner';
import { useIsOnline } from '@/services/connection';

const LOCAL_ONLY = 'Only albums saved on this phone are searched.';

export function SearchNotices({ isLocal }: { isLocal: boolean }): ReactElement {
  const isOnline = useIsOnline();
  if (isLocal && isOnline) {
    return <Notice inset text={`The catalogue can’t be reached. ${LOCAL_ONLY}`} />;
  }
  return <OfflineBanner consequence={LOCAL_ONLY} />;
}
