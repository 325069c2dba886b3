import type { AlbumSummary } from '@cratefold/contracts';
import { Row, type RowProps } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAlbumSummary } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { AlbumCover } from './AlbumCover';
import { bylineOf, titleOf } from './albumText';
import { Rank } from './Rank';

export interface AlbumRowProps extends Partial<RowProps> {
  rank?: number;
}

/** Opens the album unless given another `onPress`. */
export function AlbumRow({
  album,
  rank,
  ...row
}: AlbumRowProps & { album: AlbumSummary | null | undefined }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      title={titleOf(album)}
      subtitle={album ? bylineOf(album) : undefined}
      spoken={rank ? `number ${rank}` : undefined}
      leading={
        <>
          {rank !== undefined && <Rank value={rank} />}
          <AlbumCover album={album} />
        </>
      }
      onPress={album ? () => navigation.navigate('Album', { albumId: album.id }) : undefined}
      {...row}
    />
  );
}

export function AlbumRowById({
  albumId,
  ...row
}: AlbumRowProps & { albumId: string }): ReactElement {
  return <AlbumRow album={useAlbumSummary(albumId).data} {...row} />;
}
