import { paths, type Preferences, type ReviewFilter } from '@cratefold/contracts';
import { doc } from 'firebase/firestore';

import type { UserClient } from '../client';
import { write } from '../shared/write';

/** Only what the member changed, so that it cannot undo another change that is on its way. */
export interface PreferenceChanges {
  currency?: string;
  reviewFilter?: Partial<ReviewFilter>;
}

/**
 * Applies the changes, if any, and gives the member's preferences. The first call stores the
 * defaults, so that the currency of their first phone follows them to the next.
 */
export function syncPreferences(
  client: UserClient,
  defaults: Preferences,
  changes?: PreferenceChanges,
): Promise<Preferences> {
  return write(client, async (transaction) => {
    const stored = await transaction.get(doc(client.db, paths.preferences(client.uid)));
    const current = { ...defaults, ...stored.data() };
    const reviewFilter = { ...current.reviewFilter, ...changes?.reviewFilter };
    const preferences = { ...current, ...changes, reviewFilter };
    if (changes || !stored.exists()) transaction.set(stored.ref, preferences);
    return preferences;
  });
}
