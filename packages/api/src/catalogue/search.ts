import type { SearchInput, SearchResult } from '@cratefold/contracts';

import type { Client } from '../client';
import { call } from '../shared/call';

export async function search(client: Client, input: SearchInput): Promise<SearchResult[]> {
  const { results } = await call<{ results: SearchResult[] }>(client, 'search', input);
  return results;
}
