import { doc, onSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';

import type { Client } from '../client';
import { isDenied } from '../errors';
import { dataOf } from './read';

// An observer hears only what the server has confirmed, never the SDK's guess from its cache.

export interface Observer<Data> {
  next(data: Data): void;
  error(error: Error): void;
}

export type Unsubscribe = () => void;

export function watchOne<Data>(
  { db }: Client,
  path: string,
  observer: Observer<Data | null>,
): Unsubscribe {
  return onSnapshot(
    doc(db, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        observer.next(snapshot.exists() ? dataOf<Data>(snapshot) : null);
      }
    },
    observer.error,
  );
}

/** A document that the rules withhold looks the same as one that does not exist. */
export function watchIfAllowed<Data>(
  client: Client,
  path: string,
  { next, error }: Observer<Data | null>,
): Unsubscribe {
  return watchOne(client, path, {
    next,
    error: (cause) => (isDenied(cause) ? next(null) : error(cause)),
  });
}

export function watchSnapshots(
  matching: Query,
  observer: Observer<QueryDocumentSnapshot[]>,
): Unsubscribe {
  return onSnapshot(
    matching,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (!metadata.fromCache) observer.next(docs);
    },
    observer.error,
  );
}

export function watchAll<Data>(matching: Query, { next, error }: Observer<Data[]>): Unsubscribe {
  return watchSnapshots(matching, { next: (docs) => next(docs.map(dataOf<Data>)), error });
}
