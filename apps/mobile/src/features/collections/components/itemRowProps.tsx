import { Text } from '@cratefold/ui';
import compact from 'lodash/compact';

import type { AlbumRowProps } from '@/components/albums/AlbumRow';

import type { Item } from '../arrange';

/** What an album's row shows in any collection: its rank and its note. */
export function itemRowProps(
  { entry, index }: Item,
  isRanked: boolean,
): AlbumRowProps & { albumId: string } {
  return {
    albumId: entry.albumId,
    rank: isRanked ? index + 1 : undefined,
    spoken: compact([`number ${index + 1}`, entry.note]).join(', '),
    detail: entry.note ? <Text variant="small">{entry.note}</Text> : undefined,
  };
}
