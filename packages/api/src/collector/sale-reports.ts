import { LIMITS, paths, type Sale, type SaleReport } from '@cratefold/contracts';
import { collection, doc, query, where } from 'firebase/firestore';
import isEqual from 'lodash/isEqual';
import times from 'lodash/times';

import type { UserClient } from '../client';
import { Refusal } from '../errors';
import { getAll } from '../shared/read';
import { write } from '../shared/write';

export function getMySaleReports({ db, uid }: UserClient, albumId: string): Promise<SaleReport[]> {
  return getAll(query(collection(db, paths.saleReports(uid)), where('albumId', '==', albumId)));
}

/** The id for a member's next report on an album, or undefined when they have used all theirs. */
export function nextSaleReportId(albumId: string, filed: SaleReport[]): string | undefined {
  const ids = times(LIMITS.saleReportsPerAlbum, (index) => `${albumId}_${index + 1}`);
  return ids.find((id) => !filed.some((report) => report.id === id));
}

/** The id is chosen first, so that trying again after a lost reply does not file the sale twice. */
export function reportSale(
  client: UserClient,
  { id, albumId }: { id: string; albumId: string },
  sale: Sale,
): Promise<void> {
  const report = { ...sale, albumId, reporterId: client.uid };
  return write(client, async (transaction) => {
    const filed = await transaction.get(doc(client.db, paths.saleReports(client.uid), id));
    if (!filed.exists()) transaction.set(filed.ref, report);
    else if (!isEqual(filed.data(), report)) {
      throw new Refusal('Your reports have just changed. Check them and try again.');
    }
  });
}

export function deleteSaleReport(client: UserClient, id: string): Promise<void> {
  return write(client, async (transaction) => {
    transaction.delete(doc(client.db, paths.saleReports(client.uid), id));
  });
}
