import { describeError } from '@cratefold/api';
import { EmptyState, Skeleton } from '@cratefold/ui';
import { useEffect, useState, type ReactElement } from 'react';

import type { Remote } from '@/hooks/remote';
import { useIsOnline } from '@/services/connection';

/** A listener on a dead connection never fails, so past this the skeleton gives way to a message. */
const PATIENCE_MS = 15_000;

interface PendingProps {
  on?: Pick<Remote<unknown>, 'error' | 'refetch'>;
  rows?: number;
}

/** Stands in for what has not arrived: loading, offline or failed. */
export function Pending({ on, rows }: PendingProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You’re offline"
        message="This will load when you are back online."
      />
    );
  }
  if (on?.error) {
    const retry = { label: 'Retry', onPress: () => on.refetch() };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="That didn’t load"
        message={describeError(on.error)}
        action={retry}
      />
    );
  }
  return <Waiting on={on} rows={rows} />;
}

function Waiting({ on, rows }: PendingProps): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retry(): void {
    setIsSlow(false);
    on?.refetch();
  }

  if (!isSlow) return <Skeleton rows={rows} />;
  return (
    <EmptyState
      icon="hourglass-outline"
      title="Still trying"
      message="Cratefold is not answering. Check your connection."
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
