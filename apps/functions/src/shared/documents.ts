import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';

const PAGE_SIZE = 500;

export function withId<Data extends { id: string }>(snapshot: DocumentSnapshot): Data {
  return { ...snapshot.data(), id: snapshot.id } as Data;
}

/** The documents that exist at these paths, by path. */
export async function getByPath(
  db: Firestore,
  documentPaths: string[],
  fieldMask?: string[],
): Promise<Map<string, DocumentSnapshot>> {
  const references = [...new Set(documentPaths)].map((path) => db.doc(path));
  const pages = await Promise.all(
    chunk(references, PAGE_SIZE).map((page) => db.getAll(...page, { fieldMask })),
  );
  const found = pages.flat().filter((snapshot) => snapshot.exists);
  return new Map(found.map((snapshot) => [snapshot.ref.path, snapshot]));
}

/** Walks a query of any size with one page in memory. */
export async function* pagesOf(
  query: Query,
  size = PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(size).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < size) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(size).get());
  }
}

export async function deleteMatching(
  query: Query,
  shouldGo: (snapshot: QueryDocumentSnapshot) => boolean = () => true,
): Promise<void> {
  for await (const page of pagesOf(query.select())) {
    const batch = query.firestore.batch();
    for (const snapshot of page.filter(shouldGo)) batch.delete(snapshot.ref);
    await batch.commit();
  }
}

/** Deletes everything at and below a path, in pages. */
export async function deleteTree(root: DocumentReference | CollectionReference): Promise<void> {
  // The default writer starts at 500 writes a second, which is slower than deleting one by one.
  const writer = root.firestore.bulkWriter({ throttling: false });
  await root.firestore.recursiveDelete(root, writer).finally(() => writer.close());
}
