import type { Estimate } from '@cratefold/contracts';

import { estimateKey, useLastKnown, useMember, usePreferences } from '@/member';
import { useLookupAll } from '@/state/useLookup';

import { useShelf, type OwnedItem } from './useShelf';

export interface Estimates {
  currency: string;
  /** Null when there is no estimate, and undefined while that is not known. */
  of: (item: OwnedItem) => Estimate | null | undefined;
  /** False while some are only the last known ones, or missing. */
  areCurrent: boolean;
  error: unknown;
  refresh: () => Promise<unknown>;
}

/** Values the shelf in one call, and after that only the records that are new to it. */
export function useEstimates(): Estimates {
  const { estimates } = useMember();
  const [{ currency }] = usePreferences();
  const keys = useShelf().flatMap((item) =>
    item.format === 'vinyl' ? estimateKey(item, currency) : [],
  );
  const { known, data, error } = useLookupAll(estimates, keys);
  const lastKnown = useLastKnown(
    'estimates',
    data && Object.fromEntries(keys.map((key) => [key, data.get(key)])),
  );

  function of(item: OwnedItem): Estimate | null | undefined {
    if (item.format !== 'vinyl') return null;
    const key = estimateKey(item, currency);
    return known.has(key) ? known.get(key) : lastKnown?.[key];
  }

  return {
    currency,
    of,
    areCurrent: data !== undefined,
    error,
    refresh: () => Promise.all(keys.map((key) => estimates.load(key))),
  };
}
