import { searchInput } from '@cratefold/contracts';

import type { Services } from '../services';
import { memberCallable } from '../shared/callable';
import type { FunctionsByName } from '../shared/runtime';
import { search } from './search';

export function searchFunctions(services: Services): FunctionsByName {
  return {
    search: memberCallable(services, searchInput, async (input) => ({
      results: await search(services.db, input),
    })),
  };
}
