import { useQuery } from '@tanstack/react-query';

import type { Remote } from '@/hooks/remote';

import type { Known, Lookup } from './Lookup';
import { useStore } from './Store';

const RETRY_MS = 10_000;

/** One item. A known one shows at once, and is fetched again when stale unless it `isSettled`. */
export function useLookup<Item>(
  lookup: Lookup<Item>,
  id: string,
  isSettled?: (item: Item) => boolean,
): Remote<Item | null> {
  const data = useStore(lookup, (known) => known.get(id));
  const { error, refetch } = useQuery({
    queryKey: [lookup.name, id],
    queryFn: () => lookup.load(id),
    enabled: !(data && isSettled?.(data)),
    // A row has no Retry button, and must not say "Loading…" for ever.
    refetchInterval: ({ state }) => (state.error && data === undefined ? RETRY_MS : false),
  });
  return { data, error, refetch };
}

/** Many items. `known` fills as they arrive, and `data` is there once all of them have. */
export function useLookupAll<Item>(
  lookup: Lookup<Item>,
  ids: string[],
): Remote<Known<Item>> & { known: Known<Item> } {
  const known = useStore(lookup, (all) => all);
  const missing = ids.filter((id) => !known.has(id));
  const { error, refetch } = useQuery({
    queryKey: [lookup.name, missing],
    queryFn: () => lookup.loadMissing(missing).then(() => true),
    enabled: missing.length > 0,
    gcTime: 0,
  });
  return { known, data: missing.length === 0 ? known : undefined, error, refetch };
}
