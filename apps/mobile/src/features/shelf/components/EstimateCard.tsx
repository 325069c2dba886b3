import { CONDITION_NAMES, countOf, formatMoney, VALUATION_MONTHS } from '@cratefold/contracts';
import { Button, Card, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';

import { useEstimates } from '../hooks/useEstimates';
import type { OwnedItem } from '../hooks/useShelf';

export function EstimateCard({ item }: { item: OwnedItem }): ReactElement {
  const navigation = useAppNavigation();
  const { of, currency } = useEstimates();
  const estimate = of(item);
  const { albumId, condition } = item;

  return (
    <Card gap="sm">
      <Text variant={estimate ? 'title' : 'heading'}>
        {estimate ? formatMoney(estimate.value, currency) : 'No estimate'}
      </Text>
      <Text variant="small" color="secondary">
        {estimate
          ? `For a ${CONDITION_NAMES[condition]} copy, from ${countOf(estimate.reportCount, 'sale report')} in the last ${VALUATION_MONTHS} months.`
          : 'An estimate needs three recent sale reports.'}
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
