import { CONDITION_NAMES, countOf, formatMoney, VALUATION_MONTHS } from '@cratefold/contracts';
import { Button, Card, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';

import { useEstimates, type Estimates } from '../hooks/useEstimates';
import type { OwnedItem } from '../hooks/useShelf';

function wordsFor(item: OwnedItem, estimates: Estimates): { headline: string; basis: string } {
  const estimate = estimates.of(item);
  if (estimate === undefined) {
    return { headline: 'Not valued yet', basis: 'Its sale reports have not been checked yet.' };
  }
  if (estimate === null) {
    return { headline: 'No estimate', basis: 'An estimate needs three recent sale reports.' };
  }
  const reports = countOf(estimate.reportCount, 'sale report');
  return {
    headline: formatMoney(estimate.value, estimates.currency),
    basis: `For a ${CONDITION_NAMES[item.condition]} copy, from ${reports} in the last ${VALUATION_MONTHS} months.`,
  };
}

export function EstimateCard({ item }: { item: OwnedItem }): ReactElement {
  const navigation = useAppNavigation();
  const estimates = useEstimates();
  const { headline, basis } = wordsFor(item, estimates);
  const { albumId, condition } = item;

  return (
    <Card gap="sm">
      <Text variant={estimates.of(item) ? 'title' : 'heading'}>{headline}</Text>
      <Text variant="small" color="secondary">
        {basis}
      </Text>
      <Button
        tone="secondary"
        icon="pricetag-outline"
        label="Report a sale"
        onPress={() => navigation.navigate('SaleReport', { albumId, condition })}
      />
    </Card>
  );
}
