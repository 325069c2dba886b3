import { matchesQuery, nameKey } from '@cratefold/contracts';
import {
  ChoiceChip,
  EmptyState,
  Inline,
  List,
  optionsFrom,
  SearchField,
  Stack,
} from '@cratefold/ui';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';

import { OnceSynced } from '@/components/lists/OnceSynced';
import { useAppNavigation } from '@/navigation/routes';

import { useMyCollections } from '../hooks/useMyCollections';
import { CollectionRow } from './CollectionRow';

const SORTS = { changed: 'Last changed', name: 'Name' };

export function MyCollections(): ReactElement {
  const navigation = useAppNavigation();
  const all = useMyCollections();
  const [sort, setSort] = useState<keyof typeof SORTS>('changed');
  const [filter, setFilter] = useState('');
  const matching = all.filter(({ name }) => matchesQuery(filter, name));

  if (all.length === 0) {
    return (
      <OnceSynced>
        <EmptyState
          icon="albums-outline"
          title="No collections yet"
          message="Rank your favourites, or keep a list for the next record shop. They work offline."
          action={{
            label: 'Start a collection',
            onPress: () => navigation.navigate('CollectionEditor', {}),
          }}
        />
      </OnceSynced>
    );
  }
  return (
    <Stack fill gap="sm">
      <Inline inset>
        <Stack fill>
          <SearchField label="Filter by name" value={filter} onChangeText={setFilter} />
        </Stack>
        <ChoiceChip title="Sort by" options={optionsFrom(SORTS)} value={sort} onChange={setSort} />
      </Inline>
      <List
        data={sort === 'name' ? sortBy(matching, ({ name }) => nameKey(name)) : matching}
        keyExtractor={(collection) => collection.id}
        renderItem={({ item }) => (
          <CollectionRow
            collection={item}
            onPress={() =>
              navigation.navigate('Collection', { ownerId: item.userId, collectionId: item.id })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title="No collections match"
            message="Try fewer letters."
          />
        }
      />
    </Stack>
  );
}
