import { fields, paths, text } from '@cratefold/contracts';
import type { Response } from 'express';
import { HttpsError, type Request } from 'firebase-functions/v2/https';

import type { Firebase } from '../services';
import { parseInput } from '../shared/callable';
import { memberFor } from '../shared/members';
import { putPhoto, removePhoto } from './photos';

const keyInput = fields({ key: text().uuid('A photo key is a UUID') });

/** `GET`, `PUT` and `DELETE /{key}`. Whoever knows a key can see its photo; only its owner can change it. */
export async function serveMedia(
  firebase: Firebase,
  request: Request,
  response: Response,
): Promise<void> {
  const { db } = firebase;
  try {
    const { key } = await parseInput(keyInput, { key: request.path.split('/').at(-1) });
    if (request.method === 'PUT') {
      await putPhoto(
        db,
        await callerOf(firebase, request),
        key,
        request.rawBody ?? Buffer.alloc(0),
      );
      response.sendStatus(204);
    } else if (request.method === 'DELETE') {
      await removePhoto(db, await callerOf(firebase, request), key);
      response.sendStatus(204);
    } else {
      const photo = await db.doc(paths.photo(key)).get();
      if (!photo.exists) throw new HttpsError('not-found', 'There is no such photo');
      // Private, so that no shared cache keeps a photo after its owner deletes it.
      response.set('Cache-Control', 'private, max-age=86400').type('jpeg').send(photo.get('bytes'));
    }
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).type('text').send(error.message);
  }
}

async function callerOf({ db, auth }: Firebase, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '');
  const token = idToken && (await auth.verifyIdToken(idToken).catch(() => undefined));
  if (!token) throw new HttpsError('unauthenticated', 'Sign in first');
  return (await memberFor(db, token)).id;
}
