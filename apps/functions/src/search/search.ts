import {
  nameKey,
  paths,
  queryTerms,
  rankResults,
  wordSetKey,
  type SearchInput,
  type SearchResult,
} from '@cratefold/contracts';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import uniqBy from 'lodash/uniqBy';

import { termKey } from './entries';

// With the caller's profile, a search reads at most 60 documents.
const MOST_EXACT_MATCHES = 19;
const MOST_PREFIX_MATCHES = 40;

/** Firestore allows a query 100 filters and sort orders. */
const MOST_TERMS = 90;

export async function search(db: Firestore, { query, kind }: SearchInput): Promise<SearchResult[]> {
  const terms = queryTerms(query).slice(0, MOST_TERMS);
  if (terms.length === 0) return [];

  const ofKind = db.collection(paths.searchIndex).where('kind', '==', kind).select('result');
  const withEveryTerm = terms.reduce(
    (narrowed, term) => narrowed.where(new FieldPath('terms', termKey(term)), '==', true),
    ofKind,
  );
  // A common word has more matches than are read, so exact names get a query of their own.
  const exact = ofKind.where('names', 'array-contains-any', [nameKey(query), wordSetKey(query)]);

  const replies = await Promise.all([
    exact.limit(MOST_EXACT_MATCHES).get(),
    withEveryTerm.limit(MOST_PREFIX_MATCHES).get(),
  ]);
  const results = replies.flatMap(({ docs }) =>
    docs.map((entry): SearchResult => entry.get('result')),
  );
  return rankResults(query, uniqBy(results, 'id'));
}
