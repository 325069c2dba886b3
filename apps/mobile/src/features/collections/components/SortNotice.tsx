import { describeError } from '@cratefold/api';
import { Notice } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { WhenOverdue } from '@/components/lists/WhenOverdue';
import { RetryNotice } from '@/components/remote/RetryNotice';
import type { Remote } from '@/hooks/remote';
import { useIsOnline } from '@/services/connection';

/** Says so while the albums are not yet in the order that was asked for. */
export function SortNotice({ order }: { order: Remote<string[]> }): ReactElement | null {
  const isOnline = useIsOnline();
  if (order.data) return null;
  if (isOnline && order.error) {
    return (
      <RetryNotice text={`Not sorted. ${describeError(order.error)}`} onRetry={order.refetch} />
    );
  }
  return (
    <WhenOverdue>
      <Notice
        inset
        icon="swap-vertical"
        text={isOnline ? 'Sorting…' : 'Not sorted yet. This order needs a connection.'}
      />
    </WhenOverdue>
  );
}
