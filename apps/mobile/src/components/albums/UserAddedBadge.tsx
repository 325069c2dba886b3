import type { AlbumSummary } from '@cratefold/contracts';
import { Badge } from '@cratefold/ui';
import type { ReactElement } from 'react';

export function UserAddedBadge({ album }: { album: AlbumSummary }): ReactElement | null {
  return album.source === 'manual' ? <Badge tone="warm" text="User-added" /> : null;
}
