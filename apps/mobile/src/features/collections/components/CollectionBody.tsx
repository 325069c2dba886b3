import type { Collection } from '@cratefold/contracts';
import { space } from '@cratefold/theme';
import {
  Button,
  Chip,
  ChipBar,
  ChoiceChip,
  EmptyState,
  Inline,
  List,
  optionsFrom,
  SearchField,
  Stack,
} from '@cratefold/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumTile } from '@/components/albums/AlbumTile';
import { DragList } from '@/components/lists/DragList';

import { SORT_NAMES, type Item } from '../arrange';
import type { CollectionView } from '../hooks/useCollectionView';
import { SortNotice } from './SortNotice';

const COLUMNS = 3;

interface CollectionBodyProps {
  collection: Collection;
  view: CollectionView;
  hero: ReactElement;
  /** Beside the sort chip. */
  sortAction?: ReactNode;
  empty: ReactElement;
  renderRow: (item: Item) => ReactElement;
  /** Given by the owner alone. */
  onMove?: (id: string, index: number) => void;
}

/** A collection's albums as rows or as covers, under its hero and view controls. */
export function CollectionBody({
  collection,
  view,
  hero,
  sortAction,
  empty,
  renderRow,
  onMove,
}: CollectionBodyProps): ReactElement {
  const { items, sort, filter, isGrid, change } = view;
  const nothing = filter ? (
    <EmptyState icon="funnel-outline" title="No albums match" message="Try fewer letters." />
  ) : (
    empty
  );

  // The hero makes way while filtering, so that the matches show above the keyboard.
  const header = (
    <Stack gap="xs">
      {filter === null && hero}
      {collection.size > 1 && (
        <ChipBar>
          <ChoiceChip
            title="View by"
            options={optionsFrom(SORT_NAMES)}
            value={sort}
            onChange={(chosen) => change({ sort: chosen })}
          />
          {sortAction}
          <Chip
            text={isGrid ? 'List' : 'Covers'}
            icon={isGrid ? 'list' : 'grid-outline'}
            onPress={() => change({ isGrid: !isGrid })}
          />
          {filter === null && (
            <Chip text="Filter" icon="search" onPress={() => change({ filter: '' })} />
          )}
        </ChipBar>
      )}
      {sort !== 'stored' && <SortNotice order={view.order} />}
    </Stack>
  );

  const renderCover = ({ id, index }: Item, place: number): ReactElement => (
    <View style={[styles.cell, COLUMN_INSETS[place % COLUMNS]]}>
      <AlbumTile albumId={id} rank={collection.isRanked ? index + 1 : undefined} />
    </View>
  );

  return (
    <>
      {filter !== null && (
        <Inline inset>
          <Stack fill>
            <SearchField
              autoFocus
              label="Filter this collection"
              value={filter}
              onChangeText={(typed) => change({ filter: typed })}
            />
          </Stack>
          <Button tone="ghost" label="Done" onPress={() => change({ filter: null })} />
        </Inline>
      )}
      {onMove && !isGrid ? (
        <DragList
          label={`Albums in ${collection.name}`}
          items={items}
          renderItem={renderRow}
          onMove={onMove}
          header={header}
          empty={nothing}
        />
      ) : (
        <List
          key={isGrid ? 'covers' : 'rows'}
          data={items}
          numColumns={isGrid ? COLUMNS : 1}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (isGrid ? renderCover(item, index) : renderRow(item))}
          ListHeaderComponent={header}
          ListEmptyComponent={nothing}
        />
      )}
    </>
  );
}

/** Equal covers, with the gutter at the edges and 13 between them. */
const COLUMN_INSETS = [
  { paddingLeft: 20, paddingRight: 2 },
  { paddingLeft: 11, paddingRight: 11 },
  { paddingLeft: 2, paddingRight: 20 },
];

const styles = StyleSheet.create({
  cell: { paddingVertical: space.sm },
});
