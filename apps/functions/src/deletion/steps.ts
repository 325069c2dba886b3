import { paths } from '@cratefold/contracts';

import type { Firebase } from '../services';
import { deleteMatching, deleteTree } from '../shared/documents';
import { findUser } from '../shared/members';
import { openDeletion } from './open-deletion';
import { unlinkAddedAlbums } from './unlink-added-albums';

export interface DeletionStep {
  name: string;
  run(firebase: Firebase, uid: string): Promise<unknown>;
}

/**
 * All that deleting an account does, in order. docs/privacy.md has the same list for users. Every
 * step can be repeated and works in pages. Averages and counts follow through their triggers.
 */
export const DELETION_STEPS: DeletionStep[] = [
  {
    name: 'profile, handle and search entry',
    run: ({ db }, uid) => openDeletion(db, uid),
  },
  {
    name: 'reviews and their translations',
    run: ({ db }, uid) => deleteTree(db.collection(paths.reviews(uid))),
  },
  {
    name: 'all else under the profile',
    run: ({ db }, uid) => deleteTree(db.doc(paths.profile(uid))),
  },
  {
    name: 'likes of their reviews',
    run: ({ db }, uid) => deleteMatching(db.collectionGroup('likes').where('authorId', '==', uid)),
  },
  {
    name: 'follows of them',
    run: ({ db }, uid) =>
      deleteMatching(db.collectionGroup('following').where('followeeId', '==', uid)),
  },
  {
    name: 'reports by them',
    run: ({ db }, uid) =>
      deleteMatching(db.collection(paths.reports).where('reporterId', '==', uid)),
  },
  {
    name: 'reports about their reviews',
    run: ({ db }, uid) => deleteMatching(db.collection(paths.reports).where('authorId', '==', uid)),
  },
  {
    name: 'links from the albums they added',
    run: ({ db }, uid) => unlinkAddedAlbums(db, uid),
  },
  {
    name: 'photos',
    run: ({ db }, uid) => deleteMatching(db.collection(paths.photos).where('ownerId', '==', uid)),
  },
  {
    name: 'sign-in codes',
    run: async ({ db, auth }, uid) => {
      const email = (await findUser(auth, { uid }))?.email;
      if (email) await deleteMatching(db.collection(paths.signInCodes).where('email', '==', email));
    },
  },
  {
    name: 'Auth user',
    run: ({ auth }, uid) =>
      auth.deleteUser(uid).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
      }),
  },
  {
    name: 'deletion record',
    run: ({ db }, uid) => db.doc(paths.deletion(uid)).delete(),
  },
];
