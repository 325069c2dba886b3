import { colors } from '@cratefold/theme';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/services/connection';

export function usePullToRefresh(refresh: () => unknown): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function onRefresh(): void {
    setIsRefreshing(true);
    void Promise.allSettled([refresh()]).then(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={onRefresh}
      tintColor={colors.accent}
    />
  );
}
