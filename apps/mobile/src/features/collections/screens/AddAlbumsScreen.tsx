import { countOf, LIMITS, type AlbumSummary } from '@cratefold/contracts';
import { EmptyState, IconButton, SearchField, Stack, Text } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { AlbumRow } from '@/components/albums/AlbumRow';
import { BackScreen } from '@/components/BackScreen';
import { PagedList } from '@/components/remote/PagedList';
import { SearchNotices, useAlbumSearch } from '@/features/search';
import type { ScreenProps } from '@/navigation/routes';

import { useMembership } from '../hooks/useMembership';
import { useMyCollection } from '../hooks/useMyCollections';

export function AddAlbumsScreen({ route, navigation }: ScreenProps<'AddAlbums'>): ReactElement {
  const { collectionId } = route.params;
  const collection = useMyCollection(collectionId);
  const [typed, setTyped] = useState('');
  const search = useAlbumSearch(typed);

  return (
    <BackScreen
      title="Add albums"
      action={
        <IconButton
          icon="checkmark"
          color="accent"
          label="Done"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Stack fill gap="sm">
        <Stack inset gap="sm">
          <SearchField
            autoFocus
            label="Search albums and EPs"
            maxLength={LIMITS.searchQuery}
            value={typed}
            onChangeText={setTyped}
          />
          <Text variant="small" color="secondary" centered aria-live="polite">
            {collection
              ? `${countOf(collection.size, 'album')} in ${collection.name}`
              : 'This collection has been deleted'}
          </Text>
        </Stack>
        <SearchNotices isLocal={search.isLocal} />
        <PagedList
          list={search}
          keyOf={(album) => album.id}
          renderItem={(album) => <TickRow collectionId={collectionId} album={album} />}
          empty={
            search.query ? (
              <EmptyState
                icon="search-outline"
                title={`Nothing found for “${search.query}”`}
                message="Check the spelling."
              />
            ) : (
              <EmptyState
                icon="add"
                title="Add as many as you like"
                message="Search, then tap each album that belongs here."
              />
            )
          }
        />
      </Stack>
    </BackScreen>
  );
}

function TickRow({
  collectionId,
  album,
}: {
  collectionId: string;
  album: AlbumSummary;
}): ReactElement {
  return <AlbumRow album={album} {...useMembership(collectionId, album.id)} />;
}
