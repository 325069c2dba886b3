import { LIMITS, type SearchKind } from '@cratefold/contracts';
import {
  EmptyState,
  IconButton,
  optionsFrom,
  Screen,
  SearchField,
  Segments,
  Stack,
} from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { PagedList } from '@/components/remote/PagedList';
import type { ScreenProps } from '@/navigation/routes';

import { ResultRow } from '../components/ResultRow';
import { SearchNotices } from '../components/SearchNotices';
import { useSearch } from '../hooks/useSearch';

const KINDS = optionsFrom<SearchKind>({
  album: 'Albums',
  ep: 'EPs',
  artist: 'Artists',
  user: 'Users',
});

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState<SearchKind>('album');
  const search = useSearch(typed, [kind]);

  const addByHand = {
    label: 'Add album manually',
    onPress: () =>
      navigation.navigate('ManualAdd', kind === 'artist' ? {} : { title: search.query }),
  };
  const empty = search.query ? (
    <EmptyState
      icon="search-outline"
      title={`Nothing found for “${search.query}”`}
      message="Check the spelling, or try another tab."
      action={kind === 'user' || search.isLocal ? undefined : addByHand}
    />
  ) : (
    <EmptyState
      icon="disc-outline"
      title="Dig through the crates"
      message="Type a title, an artist or a handle, or scan a barcode."
    />
  );

  return (
    <Screen
      title="Search"
      action={
        <IconButton
          icon="barcode-outline"
          label="Scan a barcode"
          onPress={() => navigation.navigate('Scan')}
        />
      }
    >
      <Stack gap="sm">
        <Stack inset>
          <SearchField
            label="Albums, artists and people"
            maxLength={LIMITS.searchQuery}
            value={typed}
            onChangeText={setTyped}
          />
        </Stack>
        <Segments options={KINDS} value={kind} onChange={setKind} />
      </Stack>
      <SearchNotices isLocal={search.isLocal} />
      <PagedList
        list={search}
        keyOf={(result) => result.id}
        renderItem={(result) => <ResultRow result={result} />}
        empty={empty}
      />
    </Screen>
  );
}
