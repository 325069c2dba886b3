import { EmptyState } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumRow } from '@/components/albums/AlbumRow';
import { UserAddedBadge } from '@/components/albums/UserAddedBadge';
import { BackScreen } from '@/components/BackScreen';
import { PagedList } from '@/components/remote/PagedList';
import { useGoToSearch, type ScreenProps } from '@/navigation/routes';

import { CHARTS } from '../charts';
import { useChart } from '../hooks/useChart';

export function ChartScreen({ route }: ScreenProps<'Chart'>): ReactElement {
  const { chart } = route.params;
  const goToSearch = useGoToSearch();
  return (
    <BackScreen title={CHARTS[chart].title}>
      <PagedList
        list={useChart(chart)}
        keyOf={(album) => album.id}
        renderItem={(album, index) => (
          <AlbumRow
            album={album}
            rank={chart === 'newlyAdded' ? undefined : index + 1}
            trailing={<UserAddedBadge album={album} />}
          />
        )}
        empty={
          <EmptyState
            icon="trending-up"
            title={CHARTS[chart].empty}
            action={{ label: 'Find an album', onPress: goToSearch }}
          />
        }
      />
    </BackScreen>
  );
}
