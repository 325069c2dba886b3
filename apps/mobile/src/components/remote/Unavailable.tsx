import { EmptyState } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';

/** The same for deleted, hidden and private, so that it gives away nothing. */
export function Unavailable({ noun }: { noun: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={`This ${noun} is not available`}
      action={{ label: 'Go back', tone: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
