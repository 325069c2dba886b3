import { barcodeKey, paths } from '@cratefold/contracts';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function barcodeReference(db: Firestore, printed: string | null): DocumentReference | null {
  const key = barcodeKey(printed ?? '');
  return key ? db.doc(paths.barcode(key)) : null;
}

export async function lookUpBarcode(
  db: Firestore,
  printed: string,
): Promise<{ albumId: string | null }> {
  const barcode = await barcodeReference(db, printed)?.get();
  return { albumId: barcode?.get('albumId') ?? null };
}
