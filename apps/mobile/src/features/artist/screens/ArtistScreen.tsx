import { getDiscography, getDiscographyYears, watchArtist } from '@cratefold/api';
import type { AlbumType, Artist } from '@cratefold/contracts';
import { Badge, Chip, ChipBar, ChoiceChip, EmptyState, SectionHeading } from '@cratefold/ui';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AlbumRow } from '@/components/albums/AlbumRow';
import { BackScreen } from '@/components/BackScreen';
import { yearFilters } from '@/components/forms/options';
import { Loaded } from '@/components/remote/Loaded';
import { PagedList } from '@/components/remote/PagedList';
import { useLive } from '@/hooks/useLive';
import { usePages } from '@/hooks/usePages';
import { useMember } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { ArtistBackdrop } from '../components/ArtistBackdrop';

export function ArtistScreen({ route }: ScreenProps<'Artist'>): ReactElement {
  const { artistId } = route.params;
  const { client } = useMember();
  const [type, setType] = useState<AlbumType | null>(null);
  const [year, setYear] = useState<number | null>(null);

  const remote = useLive<Artist | null>(artistId, (observer) =>
    watchArtist(client, artistId, observer),
  );
  const albums = usePages(['discography', artistId, type, year], (after) =>
    getDiscography(client, artistId, { type, year }, after),
  );
  const years = useQuery({
    queryKey: ['discography', artistId, 'years'],
    queryFn: () => getDiscographyYears(client, artistId),
  });

  return (
    <BackScreen title="Artist">
      <Loaded remote={remote} noun="artist">
        {(artist) => (
          <PagedList
            list={albums}
            keyOf={(album) => album.id}
            renderItem={(album) => (
              <AlbumRow album={album} trailing={album.type === 'ep' && <Badge text="EP" />} />
            )}
            empty={
              <EmptyState
                icon="funnel-outline"
                title="No releases match"
                message="Try another type or year."
              />
            }
            header={
              <>
                <ArtistBackdrop artist={artist} />
                <SectionHeading title="Discography" />
                <ChipBar>
                  <Chip text="All" selected={type === null} onPress={() => setType(null)} />
                  <Chip
                    text="Albums"
                    selected={type === 'album'}
                    onPress={() => setType('album')}
                  />
                  <Chip text="EPs" selected={type === 'ep'} onPress={() => setType('ep')} />
                  <ChoiceChip
                    title="Year"
                    options={yearFilters(years.data)}
                    value={year}
                    onChange={setYear}
                  />
                </ChipBar>
              </>
            }
          />
        )}
      </Loaded>
    </BackScreen>
  );
}
