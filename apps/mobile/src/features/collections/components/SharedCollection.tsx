import { watchCollection, watchCollectionItems, type CollectionAddress } from '@cratefold/api';
import type { Collection, Entry } from '@cratefold/contracts';
import { Button, EmptyState, IconButton, Sheet, Text } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { AlbumRowById } from '@/components/albums/AlbumRow';
import { Pending } from '@/components/remote/Pending';
import { Unavailable } from '@/components/remote/Unavailable';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';
import { useLookup } from '@/state/useLookup';

import { useCollectionView } from '../hooks/useCollectionView';
import { useShareCollection } from '../hooks/useShareCollection';
import { CollectionBody } from './CollectionBody';
import { CollectionHero } from './CollectionHero';
import { itemRowProps } from './itemRowProps';
import { NameForm } from './NameForm';

/** Someone else's collection, read-only. It clears the moment they make it private. */
export function SharedCollection({ address }: { address: CollectionAddress }): ReactElement {
  const { client } = useMember();
  const { collectionId } = address;
  const collection = useLive<Collection | null>(collectionId, (observer) =>
    watchCollection(client, address, observer),
  );
  const entries = useLive<Entry[]>(collectionId, (observer) =>
    watchCollectionItems(client, address, observer),
  );

  if (collection.data === null) return <Unavailable noun="collection" />;
  if (!collection.data) return <Pending on={collection} />;
  if (!entries.data) return <Pending on={entries} />;
  return <Contents collection={collection.data} entries={entries.data} />;
}

function Contents({
  collection,
  entries,
}: {
  collection: Collection;
  entries: Entry[];
}): ReactElement {
  const { client, people } = useMember();
  const navigation = useAppNavigation();
  const { data: owner } = useLookup(people, collection.userId);
  const view = useCollectionView(entries);
  const share = useShareCollection(collection);
  const [isCopying, setIsCopying] = useState(false);

  const byline = owner && (
    <Button
      tone="ghost"
      label={`By @${owner.handle}`}
      onPress={() => navigation.navigate('Profile', { uid: owner.id })}
    />
  );
  return (
    <>
      <CollectionBody
        collection={collection}
        view={view}
        renderRow={(item) => <AlbumRowById {...itemRowProps(item, collection.isRanked)} />}
        empty={
          <EmptyState
            icon="disc-outline"
            title="An empty crate"
            message="No albums have been added yet."
          />
        }
        hero={
          <CollectionHero collection={collection} heard={view.heard} byline={byline}>
            <Button
              grow
              icon="copy-outline"
              label="Save a copy"
              onPress={() => setIsCopying(true)}
            />
            <IconButton icon="share-outline" label="Share" onPress={share} />
          </CollectionHero>
        }
      />
      {isCopying && (
        <Sheet title="Save a copy" onClose={() => setIsCopying(false)}>
          <Text color="secondary">
            Your copy gets the albums and their order, without the notes.
          </Text>
          <NameForm
            suggestion={collection.name}
            albumIds={entries.map((entry) => entry.albumId)}
            submitLabel="Save"
            onCreated={(collectionId) =>
              navigation.replace('Collection', { ownerId: client.uid, collectionId })
            }
          />
        </Sheet>
      )}
    </>
  );
}
