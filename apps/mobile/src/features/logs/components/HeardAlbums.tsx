import { getListeningYears, getLogs } from '@cratefold/api';
import { countOf, type Log } from '@cratefold/contracts';
import { ChipBar, ChoiceChip, EmptyState, Inline, Text } from '@cratefold/ui';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AlbumRow } from '@/components/albums/AlbumRow';
import { RATING_FILTERS, yearFilters } from '@/components/forms/options';
import { Stars } from '@/components/ratings/Stars';
import { PagedList, type ListFrame } from '@/components/remote/PagedList';
import { usePages } from '@/hooks/usePages';
import { useAlbumSummary, useMember } from '@/member';
import { formatDate } from '@/services/locale';

export function HeardAlbums({ uid, header, scroll }: ListFrame & { uid: string }): ReactElement {
  const { client } = useMember();
  const [rating, setRating] = useState<number | null>(null);
  const [year, setYear] = useState<number | null>(null);
  const logs = usePages(['listening', uid, 'logs', rating, year], (after) =>
    getLogs(client, uid, { rating, year }, after),
  );
  const years = useQuery({
    queryKey: ['listening', uid, 'years'],
    queryFn: () => getListeningYears(client, uid),
  });

  return (
    <PagedList
      list={logs}
      keyOf={(log) => log.albumId}
      renderItem={(log) => <LogRow log={log} />}
      scroll={scroll}
      header={
        <>
          {header}
          <ChipBar>
            <ChoiceChip
              title="Rating"
              options={RATING_FILTERS}
              value={rating}
              onChange={setRating}
            />
            <ChoiceChip
              title="Year listened"
              options={yearFilters(years.data)}
              value={year}
              onChange={setYear}
            />
          </ChipBar>
        </>
      }
      empty={
        rating || year ? (
          <EmptyState
            icon="funnel-outline"
            title="No albums match"
            message="Try another rating or year."
          />
        ) : (
          <EmptyState
            icon="headset-outline"
            title="Nothing logged yet"
            message="Rated and logged albums show here."
          />
        )
      }
    />
  );
}

function LogRow({ log }: { log: Log }): ReactElement | null {
  const { data: album } = useAlbumSummary(log.albumId);
  if (album === null) return null;
  return (
    <AlbumRow
      album={album}
      spoken={log.rating ? countOf(log.rating, 'star') : 'not rated'}
      detail={
        <Inline>
          <Stars rating={log.rating} size={12} />
          <Text variant="small" color="secondary">
            {formatDate(log.listenedOn)}
          </Text>
        </Inline>
      }
    />
  );
}
