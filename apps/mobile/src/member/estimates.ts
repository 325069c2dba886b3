import { valueRecords, type Client } from '@cratefold/api';
import type { Estimate, RecordToValue } from '@cratefold/contracts';
import groupBy from 'lodash/groupBy';

type Question = RecordToValue & { currency: string };

export function estimateKey({ albumId, condition }: RecordToValue, currency: string): string {
  return JSON.stringify({ albumId, condition, currency } satisfies Question);
}

/** One call for all the records that are wanted in a currency. */
export async function fetchEstimates(
  client: Client,
  keys: readonly string[],
): Promise<(Estimate | null)[]> {
  const questions = [...new Set(keys)].map((key): Question => JSON.parse(key));
  const answers = new Map<string, Estimate | null | undefined>();
  for (const [currency, records] of Object.entries(groupBy(questions, 'currency'))) {
    const estimates = await valueRecords(client, { currency, records });
    records.forEach((record, index) =>
      answers.set(estimateKey(record, currency), estimates[index]),
    );
  }
  return keys.map((key) => answers.get(key) ?? null);
}
