import { paths } from '@cratefold/contracts';
import { onDocumentDeleted } from 'firebase-functions/v2/firestore';

import type { Services } from '../services';
import { deleteTree } from '../shared/documents';
import { TRIGGER, type FunctionsByName } from '../shared/runtime';

export function collectionFunctions({ db }: Services): FunctionsByName {
  return {
    // A collection's id is never used again, so a late run cannot empty a newer one.
    onCollectionDeleted: onDocumentDeleted(
      { ...TRIGGER, document: 'profiles/{uid}/collections/{id}' },
      ({ params }) => deleteTree(db.collection(paths.collectionItems(params.uid, params.id))),
    ),
  };
}
