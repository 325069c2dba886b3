import { documentId, query, where, type CollectionReference } from 'firebase/firestore';
import chunk from 'lodash/chunk';
import intersection from 'lodash/intersection';
import last from 'lodash/last';

import { WHOLE_LIST_SECONDS } from './deadline';
import { getCount, getSnapshots } from './read';

/** With one document in this many gone, reading a range costs little more than splitting it. */
const DOCUMENTS_PER_REMOVAL = 20;

/**
 * Those of these ids that still have a document. A removal leaves nothing to query for, but counting
 * is cheap, so this counts ever smaller ranges of ids and reads only those that come up short.
 */
export async function stillPresent(
  documents: CollectionReference,
  knownIds: string[],
): Promise<string[]> {
  if (knownIds.length === 0) return [];
  const ids = [...knownIds].sort();
  const range = query(
    documents,
    where(documentId(), '>=', ids[0]),
    where(documentId(), '<=', last(ids)),
  );

  const removals = ids.length - (await getCount(range));
  if (removals <= 0) return ids;
  if (removals * DOCUMENTS_PER_REMOVAL >= ids.length) {
    const found = await getSnapshots(range, WHOLE_LIST_SECONDS);
    return intersection(
      ids,
      found.map(({ id }) => id),
    );
  }

  const halves = chunk(ids, Math.ceil(ids.length / 2));
  return (await Promise.all(halves.map((half) => stillPresent(documents, half)))).flat();
}
