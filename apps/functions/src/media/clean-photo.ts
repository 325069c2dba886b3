import { LIMITS } from '@cratefold/contracts';
import { HttpsError } from 'firebase-functions/v2/https';

/** A Firestore document holds 1 MiB. */
const MOST_STORED_BYTES = 900_000;

/** Grainy photos need the lower quality to fit. */
const JPEG_QUALITIES = [82, 55];

const NOT_A_PHOTO = 'Photos must be JPEG or PNG';

function refusal(message: string): HttpsError {
  return new HttpsError('invalid-argument', message);
}

/** Encodes an upload anew: upright, without metadata, and small enough for a document. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  // Loaded here, so that the other Functions start without its native library.
  const { default: sharp } = await import('sharp');

  if (upload.length === 0) throw refusal(NOT_A_PHOTO);
  const header = await sharp(upload)
    .metadata()
    .catch(() => null);
  if (header?.format !== 'jpeg' && header?.format !== 'png') throw refusal(NOT_A_PHOTO);
  if (header.width * header.height > LIMITS.photoPixels) {
    throw refusal(`Photos can have at most ${LIMITS.photoPixels / 1_000_000} megapixels`);
  }

  const photo = sharp(upload)
    .autoOrient()
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of JPEG_QUALITIES) {
    const bytes = await photo
      .jpeg({ quality })
      .toBuffer()
      .catch(() => null);
    if (!bytes) throw refusal('That photo is damaged');
    if (bytes.length <= MOST_STORED_BYTES) return bytes;
  }
  throw refusal('That photo is too detailed to store');
}
