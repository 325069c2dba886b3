import { deleteSaleReport } from '@cratefold/api';
import { formatMoney, LIMITS, type SaleReport } from '@cratefold/contracts';
import { Card, IconButton, Inline, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useMember } from '@/member';
import { formatDate } from '@/services/locale';

export function FiledSales({
  reports,
  onChanged,
}: {
  reports: SaleReport[];
  onChanged: () => void;
}): ReactElement | null {
  const { client } = useMember();
  const deletion = useAction((id: string) => deleteSaleReport(client, id).then(onChanged));
  if (reports.length === 0) return null;

  return (
    <Card gap="xs">
      <Text variant="small" bold color="secondary">
        Your reports · {reports.length} of {LIMITS.saleReportsPerAlbum}
      </Text>
      {reports.map(({ id, price, currency, condition, soldOn }) => (
        <Inline key={id}>
          <Stack fill>
            <Text>
              {formatMoney(price, currency)} · {condition} · {formatDate(soldOn)}
            </Text>
          </Stack>
          <IconButton
            bare
            icon="trash-outline"
            label={`Delete the report of ${formatMoney(price, currency)}`}
            onPress={() => deletion.run(id)}
          />
        </Inline>
      ))}
    </Card>
  );
}
