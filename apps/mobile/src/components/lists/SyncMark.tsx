import { countOf, type ListId } from '@cratefold/contracts';
import { Badge } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useLibrary } from '@/member';

import { WhenOverdue } from './WhenOverdue';

/** Says how many changes to a list have not reached the server. */
export function SyncMark({ listId }: { listId: ListId }): ReactElement | null {
  const count = useLibrary(
    ({ pending }) => pending.filter((edit) => edit.listId === listId).length,
  );
  if (count === 0) return null;
  return (
    <WhenOverdue>
      <Badge tone="warm" icon="cloud-upload-outline" text={`${countOf(count, 'change')} waiting`} />
    </WhenOverdue>
  );
}
