import { LIMITS } from '@cratefold/contracts';
import { Bleed, Icon, IconButton, SearchField, Stack, Text } from '@cratefold/ui';
import without from 'lodash/without';
import { useState, type ReactElement } from 'react';

import { AlbumRow, AlbumRowById } from '@/components/albums/AlbumRow';
import { Pending } from '@/components/remote/Pending';
import { useAlbumSearch } from '@/features/search';

const SUGGESTIONS = 5;

interface FavouritesFieldProps {
  value: string[];
  onChange: (albumIds: string[]) => void;
}

export function FavouritesField({ value, onChange }: FavouritesFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useAlbumSearch(typed);
  const suggestions = search.data?.filter(({ id }) => !value.includes(id)).slice(0, SUGGESTIONS);

  function add(albumId: string): void {
    onChange([...value, albumId]);
    setTyped('');
  }

  return (
    <Bleed>
      <Stack gap="xs">
        <Stack inset>
          <Text variant="small" bold color="secondary">
            Favourite albums · {value.length} of {LIMITS.favouriteAlbums}
          </Text>
        </Stack>
        {value.map((albumId, index) => (
          <AlbumRowById
            key={albumId}
            albumId={albumId}
            onPress={undefined}
            trailing={
              <IconButton
                bare
                icon="close"
                label={`Remove favourite ${index + 1}`}
                onPress={() => onChange(without(value, albumId))}
              />
            }
          />
        ))}
        {value.length < LIMITS.favouriteAlbums && (
          <Stack inset>
            <SearchField
              label="Add a favourite"
              maxLength={LIMITS.searchQuery}
              value={typed}
              onChangeText={setTyped}
            />
            {search.query !== '' && suggestions?.length === 0 && (
              <Text color="secondary">Nothing found.</Text>
            )}
          </Stack>
        )}
        {!suggestions && <Pending on={search} rows={1} part="The suggestions" />}
        {suggestions?.map((album) => (
          <AlbumRow
            key={album.id}
            album={album}
            end={<Icon name="add" color="accent" />}
            onPress={() => add(album.id)}
          />
        ))}
      </Stack>
    </Bleed>
  );
}
