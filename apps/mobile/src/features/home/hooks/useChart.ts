import { getChart, type Chart } from '@cratefold/api';
import { summaryOf, type Album } from '@cratefold/contracts';

import type { RemoteList } from '@/hooks/remote';
import { usePages } from '@/hooks/usePages';
import { useMember } from '@/member';

export function useChart(chart: Chart): RemoteList<Album> {
  const { client, albums } = useMember();
  return usePages(['discover', chart], async (after) => {
    const page = await getChart(client, chart, after);
    albums.put(page.items.map((album) => [album.id, summaryOf(album)]));
    return page;
  });
}
