import { paths, photoUrl, type ExportedRecord } from '@cratefold/contracts';

import type { Services } from '../services';
import { pagesOf } from '../shared/documents';

/** A Function's reply can be 32 MB. Photos past this many bytes are given by address alone. */
const MOST_EMBEDDED_BYTES = 12_000_000;

export async function exportPhotos(
  { db, publicUrl }: Services,
  uid: string,
): Promise<ExportedRecord[]> {
  const photos: ExportedRecord[] = [];
  let total = 0;
  for await (const page of pagesOf(db.collection(paths.photos).where('ownerId', '==', uid), 10)) {
    for (const photo of page) {
      const bytes: Buffer = photo.get('bytes');
      total += bytes.length;
      photos.push({
        key: photo.id,
        url: photoUrl(photo.id, publicUrl()),
        jpegBase64: total <= MOST_EMBEDDED_BYTES ? bytes.toString('base64') : null,
      });
    }
  }
  return photos;
}
