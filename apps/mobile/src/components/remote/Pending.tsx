import { describeError } from '@cratefold/api';
import { EmptyState, Notice, Skeleton } from '@cratefold/ui';
import { useEffect, useState, type ReactElement } from 'react';

import type { Remote } from '@/hooks/remote';
import { useIsOnline } from '@/services/connection';

import { RetryNotice } from './RetryNotice';

/** A listener on a dead connection never fails, so past this the skeleton gives way to a message. */
const PATIENCE_MS = 15_000;

interface PendingProps {
  on?: Pick<Remote<unknown>, 'error' | 'refetch'>;
  rows?: number;
  /** Names one part of a screen, such as "The tracks". Its trouble is then told in one line. */
  part?: string;
}

/** Stands in for what has not arrived: loading, offline or failed. */
export function Pending({ on, rows, part }: PendingProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <Offline part={part} />;
  if (on?.error) {
    return <Failed part={part} reason={describeError(on.error)} onRetry={on.refetch} />;
  }
  return <Waiting on={on} rows={rows} part={part} />;
}

function Offline({ part }: Pick<PendingProps, 'part'>): ReactElement {
  const message = `${part ?? 'This'} will load when you are back online.`;
  if (part) return <Notice inset tone="secondary" icon="cloud-offline-outline" text={message} />;
  return <EmptyState icon="cloud-offline-outline" title="You’re offline" message={message} />;
}

interface FailedProps extends Pick<PendingProps, 'part'> {
  reason: string;
  onRetry: () => unknown;
}

function Failed({ part, reason, onRetry }: FailedProps): ReactElement {
  if (part) return <RetryNotice text={`${part} didn’t load.`} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn’t load"
      message={reason}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

function Waiting({ on, rows, part }: PendingProps): ReactElement {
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
    <Failed
      part={part}
      reason="Cratefold is not answering. Check your connection."
      onRetry={retry}
    />
  );
}
