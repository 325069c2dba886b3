import { paths, type Album } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';

import { albumEntry, searchEntryPath } from '../search/entries';
import { pagesOf, withId } from '../shared/documents';

const UNLINKED = { addedBy: null, coverKey: null };

/** Other people use these albums, so they stay, without their adder or the adder's photo. */
export async function unlinkAddedAlbums(db: Firestore, uid: string): Promise<void> {
  const added = db.collection(paths.albums).where('addedBy', '==', uid).select();
  for await (const page of pagesOf(added, 100)) {
    await db.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...page.map(({ ref }) => ref))) {
        const album = { ...withId<Album>(snapshot), ...UNLINKED };
        transaction.update(snapshot.ref, UNLINKED);
        if (!album.hidden) {
          transaction.set(db.doc(searchEntryPath('album', album.id)), albumEntry(album));
        }
      }
    });
  }
}
