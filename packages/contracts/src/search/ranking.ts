import sortBy from 'lodash/sortBy';

import type { SearchResult } from './search';
import { matchesQuery, nameKey, wordsOf } from './terms';

/** The names that make a result an exact match: its title and, for a person, their handle. */
export function exactNamesOf(result: SearchResult): string[] {
  return (result.kind === 'user' ? [result.subtitle, result.title] : [result.title]).map(nameKey);
}

/** Best first: the exact title, then ever looser matches, and shorter titles before longer. */
export function rankResults<Result extends SearchResult>(
  query: string,
  results: Result[],
): Result[] {
  const typedKey = nameKey(query);
  const typedWords = wordsOf(query);

  function looseness(result: SearchResult): number {
    if (exactNamesOf(result).includes(typedKey)) return 0;
    if (wordsOf(result.title).every((word) => typedWords.includes(word))) return 1;
    if (nameKey(result.title).startsWith(typedKey)) return 2;
    if (matchesQuery(query, result.title)) return 3;
    return 4;
  }

  return sortBy(results, [looseness, (result) => result.title.length, 'title', 'id']);
}
