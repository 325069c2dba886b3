import { Inline, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAlbumSummary } from '@/member';

import { AlbumCover } from './AlbumCover';
import { bylineOf, titleOf } from './albumText';

/** Says which album a card or a form is about. */
export function AlbumHeading({ albumId }: { albumId: string }): ReactElement {
  const { data: album } = useAlbumSummary(albumId);
  return (
    <Inline gap="md">
      <AlbumCover album={album} size={72} />
      <Stack fill gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {titleOf(album)}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {album && bylineOf(album)}
        </Text>
      </Stack>
    </Inline>
  );
}
