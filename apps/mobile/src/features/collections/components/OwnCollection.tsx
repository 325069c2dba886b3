import type { Collection } from '@cratefold/contracts';
import { Button, EmptyState, IconButton } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { AlbumRowById } from '@/components/albums/AlbumRow';
import { titleOf } from '@/components/albums/albumText';
import { DragRow } from '@/components/lists/DragRow';
import { useAlbumSummary, useEntries, useListEditor } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import type { Item } from '../arrange';
import { useCollectionView } from '../hooks/useCollectionView';
import { useShareCollection } from '../hooks/useShareCollection';
import { CollectionBody } from './CollectionBody';
import { CollectionHero } from './CollectionHero';
import { itemRowProps } from './itemRowProps';
import { ItemSheet } from './ItemSheet';
import { KeepOrderChip } from './KeepOrderChip';

export function OwnCollection({ collection }: { collection: Collection }): ReactElement {
  const navigation = useAppNavigation();
  const view = useCollectionView(useEntries(collection.id));
  const { move } = useListEditor(collection.id);
  const share = useShareCollection(collection);
  const [chosen, setChosen] = useState<Item | null>(null);
  // In any other view, a row's neighbours are not its neighbours in the stored order.
  const canDrag = view.sort === 'stored' && view.items.length === collection.size;

  function renderRow(item: Item): ReactElement {
    const choose = (): void => setChosen(item);
    const row = {
      ...itemRowProps(item, collection.isRanked),
      trailing: <OptionsButton albumId={item.id} onPress={choose} />,
    };
    if (!canDrag) return <AlbumRowById {...row} />;
    return (
      <DragRow
        {...row}
        index={item.index}
        count={collection.size}
        onMove={(index) => move(item.id, index)}
        onOptions={choose}
      />
    );
  }

  return (
    <>
      <CollectionBody
        collection={collection}
        view={view}
        renderRow={renderRow}
        onMove={move}
        sortAction={<KeepOrderChip collectionId={collection.id} view={view} />}
        empty={
          <EmptyState
            icon="disc-outline"
            title="An empty crate"
            message="Add albums here, or from any album’s page."
          />
        }
        hero={
          <CollectionHero collection={collection} heard={view.heard}>
            <Button
              grow
              icon="add"
              label="Add albums"
              onPress={() => navigation.navigate('AddAlbums', { collectionId: collection.id })}
            />
            {collection.isPublic && (
              <IconButton icon="share-outline" label="Share" onPress={share} />
            )}
          </CollectionHero>
        }
      />
      {chosen && (
        <ItemSheet collection={collection} item={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}

function OptionsButton({
  albumId,
  onPress,
}: {
  albumId: string;
  onPress: () => void;
}): ReactElement {
  const { data: album } = useAlbumSummary(albumId);
  return (
    <IconButton
      bare
      icon="ellipsis-horizontal"
      label={`Options for ${titleOf(album)}`}
      onPress={onPress}
    />
  );
}
