import { FORMAT_NAMES, FORMATS, type Format } from '@cratefold/contracts';
import { Chip, ChipBar, EmptyState, List, SearchField, Stack } from '@cratefold/ui';
import countBy from 'lodash/countBy';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { albumMatcher } from '@/components/albums/albumText';
import { OnceSynced } from '@/components/lists/OnceSynced';
import { RetryNotice } from '@/components/remote/RetryNotice';
import { usePullToRefresh } from '@/components/remote/usePullToRefresh';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';
import { useStore } from '@/state/Store';

import { useEstimates } from '../hooks/useEstimates';
import { useShelf } from '../hooks/useShelf';
import { ShelfRow } from './ShelfRow';
import { ShelfTotal } from './ShelfTotal';

export function Shelf(): ReactElement {
  const navigation = useAppNavigation();
  const items = useShelf();
  const albums = useStore(useMember().albums, (known) => known);
  const estimates = useEstimates();
  const refreshControl = usePullToRefresh(estimates.refresh);
  const retry = useAction(estimates.refresh);
  const [format, setFormat] = useState<Format | null>(null);
  const [typed, setTyped] = useState('');

  const matches = albumMatcher(useDeferredValue(typed));
  const found = items.filter((item) => matches(albums.get(item.albumId))).reverse();
  const counts = countBy(found, 'format');

  if (items.length === 0) {
    return (
      <OnceSynced>
        <EmptyState
          icon="disc-outline"
          title="Your shelf is empty"
          message="Scan a record’s barcode, or tap Own it on an album."
          action={{ label: 'Scan a record', onPress: () => navigation.navigate('Scan') }}
        />
      </OnceSynced>
    );
  }
  return (
    <Stack fill gap="sm">
      <Stack inset>
        <SearchField label="Do I own this?" value={typed} onChangeText={setTyped} />
      </Stack>
      <List
        data={found.filter((item) => format === null || item.format === format)}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ShelfRow item={item} estimate={estimates.of(item)} currency={estimates.currency} />
        )}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title="Not on your shelf"
            message="Nothing that you own matches."
          />
        }
        ListHeaderComponent={
          <Stack gap="xs">
            {estimates.error ? (
              <RetryNotice text="The estimates could not be updated." onRetry={retry.run} />
            ) : null}
            <Stack inset>
              {typed === '' && <ShelfTotal items={items} estimates={estimates} />}
            </Stack>
            <ChipBar>
              <Chip
                text="All"
                count={found.length}
                selected={format === null}
                onPress={() => setFormat(null)}
              />
              {FORMATS.map((one) => (
                <Chip
                  key={one}
                  text={FORMAT_NAMES[one]}
                  count={counts[one] ?? 0}
                  selected={format === one}
                  onPress={() => setFormat(one)}
                />
              ))}
            </ChipBar>
          </Stack>
        }
      />
    </Stack>
  );
}
