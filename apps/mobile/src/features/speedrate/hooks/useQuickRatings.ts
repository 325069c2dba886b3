import { rateAlbum } from '@cratefold/api';
import { useState } from 'react';

import { useLogChanged } from '@/features/logs';
import { useMember } from '@/member';
import { requireConnection } from '@/services/connection';

export interface QuickRating {
  albumId: string;
  rating: number;
  state: 'saving' | 'saved' | 'failed';
}

/** The ratings of one Speedrate session. Each saves in the background, so the next card need not wait. */
export function useQuickRatings(): [
  QuickRating[],
  rate: (albumId: string, rating: number) => void,
] {
  const { client } = useMember();
  const logChanged = useLogChanged();
  const [byAlbum, setByAlbum] = useState<Record<string, QuickRating>>({});

  async function save(albumId: string, rating: number): Promise<void> {
    requireConnection();
    logChanged(albumId, await rateAlbum(client, albumId, rating));
  }

  function rate(albumId: string, rating: number): void {
    const mark = (state: QuickRating['state']): void =>
      setByAlbum((all) => ({ ...all, [albumId]: { albumId, rating, state } }));
    mark('saving');
    save(albumId, rating).then(
      () => mark('saved'),
      () => mark('failed'),
    );
  }
  return [Object.values(byAlbum), rate];
}
