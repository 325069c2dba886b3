import type { AlbumSummary } from '@cratefold/contracts';
import { radii, sizes } from '@cratefold/theme';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { Artwork } from '../art/Artwork';
import { usePhotoUrl } from '../art/usePhotoUrl';

interface AlbumCoverProps {
  album: AlbumSummary | null | undefined;
  size?: DimensionValue;
  radius?: number;
}

export function AlbumCover({ album, size = sizes.rowArt, radius }: AlbumCoverProps): ReactElement {
  const photoUrl = usePhotoUrl(album?.coverKey);
  const borderRadius = radius ?? (size === sizes.rowArt ? radii.thumbnail : radii.cover);
  return (
    <Artwork
      seed={album?.title}
      uri={photoUrl ?? album?.coverUrl}
      style={{ width: size, aspectRatio: 1, borderRadius }}
    />
  );
}
