import { syncPreferences, type PreferenceChanges } from '@cratefold/api';
import { ALL_REVIEWS, type Preferences } from '@cratefold/contracts';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from '@/hooks/useAction';
import { deviceCurrency } from '@/services/locale';

import { useMember } from './MemberProvider';
import { useLastKnown } from './useLastKnown';

const KEY = ['preferences'] as const;

export function usePreferences(): [Preferences, change: (changes: PreferenceChanges) => void] {
  const { client } = useMember();
  const queries = useQueryClient();
  const defaults = { reviewFilter: ALL_REVIEWS, currency: deviceCurrency() };

  const { data } = useQuery({ queryKey: KEY, queryFn: () => syncPreferences(client, defaults) });
  const change = useAction(async (changes: PreferenceChanges) => {
    queries.setQueryData(KEY, await syncPreferences(client, defaults, changes));
  });
  return [useLastKnown('preferences', data) ?? defaults, change.run];
}
