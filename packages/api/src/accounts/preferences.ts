import { paths, type Preferences } from '@cratefold/contracts';
import { doc } from 'firebase/firestore';

import type { UserClient } from '../client';
import { write } from '../shared/write';

/**
 * Applies the changes, if any, and gives the member's preferences. The first call stores the
 * defaults, so that the currency of their first phone follows them to the next.
 */
export function syncPreferences(
  client: UserClient,
  defaults: Preferences,
  changes?: Partial<Preferences>,
): Promise<Preferences> {
  return write(client, async (transaction) => {
    const stored = await transaction.get(doc(client.db, paths.preferences(client.uid)));
    const preferences = { ...defaults, ...stored.data(), ...changes };
    if (changes || !stored.exists()) transaction.set(stored.ref, preferences);
    return preferences;
  });
}
