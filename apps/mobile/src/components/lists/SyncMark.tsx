import { countOf, type ListId } from '@cratefold/contracts';
import { Badge } from '@cratefold/ui';
import { useEffect, useState, type ReactElement } from 'react';

import { useLibrary } from '@/member';
import { useIsOnline } from '@/services/connection';

/** Online, an edit is sent within this time, and a mark for it would only flicker. */
const GRACE_MS = 1500;

/** Says how many changes to one list, or to all of them, have not reached the server. */
export function SyncMark({ listId }: { listId?: ListId }): ReactElement | null {
  const count = useLibrary(
    ({ pending }) => pending.filter((edit) => !listId || edit.listId === listId).length,
  );
  return count > 0 ? <Waiting count={count} /> : null;
}

function Waiting({ count }: { count: number }): ReactElement | null {
  const isOnline = useIsOnline();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !isOverdue) return null;
  return (
    <Badge tone="warm" icon="cloud-upload-outline" text={`${countOf(count, 'change')} waiting`} />
  );
}
