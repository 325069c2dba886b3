import { countOf, withCommas, formatMoney, SHELF, sumAmounts } from '@cratefold/contracts';
import { Card, Inline, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { SyncMark } from '@/components/lists/SyncMark';

import type { Estimates } from '../hooks/useEstimates';
import type { OwnedItem } from '../hooks/useShelf';

export function ShelfTotal({
  items,
  estimates,
}: {
  items: OwnedItem[];
  estimates: Estimates;
}): ReactElement {
  const values = items.flatMap((item) => estimates.of(item)?.value ?? []);
  const total = values.length > 0 ? formatMoney(sumAmounts(values), estimates.currency) : '–';
  return (
    <Card gap="xs">
      <Inline wrap>
        <Text variant="small" bold color="secondary">
          {estimates.areCurrent ? 'Estimated value' : 'Last known value'}
        </Text>
        <SyncMark listId={SHELF} />
      </Inline>
      <Text variant="display" aria-label={`Shelf total ${total}`}>
        {total}
      </Text>
      <Text variant="small" color="secondary">
        {withCommas(values.length)} of {countOf(items.length, 'item')} valued from members’ sale
        reports
      </Text>
    </Card>
  );
}
