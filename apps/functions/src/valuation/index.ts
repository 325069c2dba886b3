import { paths, valuationInput } from '@cratefold/contracts';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import type { Services } from '../services';
import { memberCallable } from '../shared/callable';
import { QUICK, type FunctionsByName } from '../shared/runtime';
import { valueRecords } from './value-records';

/** A source that fails, or sends nonsense, throws before anything is written. */
export async function updateRates({
  db,
  fetchRates,
}: Pick<Services, 'db' | 'fetchRates'>): Promise<void> {
  const rates = await fetchRates();
  if (rates) await db.doc(paths.exchangeRates).set(rates);
}

export function valuationFunctions(services: Services): FunctionsByName {
  return {
    valueRecords: memberCallable(
      services,
      valuationInput,
      async (input) => ({ estimates: await valueRecords(services.db, input) }),
      { ...QUICK, memory: '512MiB' },
    ),
    // The ECB publishes at about 16:00 in Frankfurt.
    updateRates: onSchedule(
      { ...QUICK, schedule: '30 16 * * *', timeZone: 'UTC', retryCount: 3 },
      () => updateRates(services),
    ),
  };
}
