import {
  estimateValue,
  MOST_IN_VALUES,
  paths,
  toDay,
  VALUATION_MONTHS,
  type Estimate,
  type Sale,
  type ValuationInput,
} from '@cratefold/contracts';
import { subMonths } from 'date-fns/subMonths';
import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';

/** One estimate for each record, in their order. Who reported a sale is never read. */
export async function valueRecords(
  db: Firestore,
  { records, currency }: ValuationInput,
): Promise<(Estimate | null)[]> {
  const [rates, sales] = await Promise.all([
    db.doc(paths.exchangeRates).get(),
    recentSalesByAlbum(
      db,
      records.map((record) => record.albumId),
    ),
  ]);
  const perEuro = rates.get('perEuro') ?? {};
  return records.map(({ albumId, condition }) =>
    estimateValue(sales.get(albumId) ?? [], { condition, currency }, perEuro),
  );
}

async function recentSalesByAlbum(db: Firestore, albumIds: string[]): Promise<Map<string, Sale[]>> {
  const sales = new Map(albumIds.map((albumId): [string, Sale[]] => [albumId, []]));
  const recent = db
    .collectionGroup('saleReports')
    .where('soldOn', '>=', toDay(subMonths(new Date(), VALUATION_MONTHS)))
    .select('albumId', 'condition', 'price', 'currency', 'soldOn');

  const replies = await Promise.all(
    chunk([...sales.keys()], MOST_IN_VALUES).map((ids) => recent.where('albumId', 'in', ids).get()),
  );
  for (const report of replies.flatMap(({ docs }) => docs)) {
    sales.get(report.get('albumId'))?.push(report.data() as Sale);
  }
  return sales;
}
