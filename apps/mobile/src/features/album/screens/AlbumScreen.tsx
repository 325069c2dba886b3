import { Stack } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { Loaded } from '@/components/remote/Loaded';
import { ReportButton } from '@/features/moderation';
import { AlbumReviews } from '@/features/reviews';
import { OwnedCopies } from '@/features/shelf';
import type { ScreenProps } from '@/navigation/routes';

import { AlbumActions } from '../components/AlbumActions';
import { AlbumHero } from '../components/AlbumHero';
import { AlbumTracks } from '../components/AlbumTracks';
import { RatingSummary } from '../components/RatingSummary';
import { useAlbum } from '../hooks/useAlbum';

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactElement {
  const { albumId } = route.params;
  const remote = useAlbum(albumId);

  return (
    <BackScreen
      title="Album"
      action={
        remote.data?.source === 'manual' && <ReportButton albumId={albumId} authorId={null} />
      }
    >
      <Loaded remote={remote} noun="album">
        {(album) => (
          <AlbumReviews
            albumId={albumId}
            header={
              <>
                <Stack>
                  <AlbumHero album={album}>
                    <AlbumActions {...route.params} />
                  </AlbumHero>
                  {album.ratingHistogram && <RatingSummary histogram={album.ratingHistogram} />}
                </Stack>
                <OwnedCopies albumId={albumId} />
                <AlbumTracks albumId={albumId} />
              </>
            }
          />
        )}
      </Loaded>
    </BackScreen>
  );
}
