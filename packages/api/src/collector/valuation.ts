import type { Estimate, ValuationInput } from '@cratefold/contracts';

import type { Client } from '../client';
import { call } from '../shared/call';

/** One estimate for each record, in their order. Null where there are too few sale reports. */
export async function valueRecords(
  client: Client,
  input: ValuationInput,
): Promise<(Estimate | null)[]> {
  const { estimates } = await call<{ estimates: (Estimate | null)[] }>(
    client,
    'valueRecords',
    input,
  );
  return estimates;
}
