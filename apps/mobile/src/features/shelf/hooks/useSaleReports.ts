import { getMySaleReports } from '@cratefold/api';
import { CONDITIONS, type SaleReport } from '@cratefold/contracts';
import { useQuery } from '@tanstack/react-query';

import type { Remote } from '@/hooks/remote';
import { estimateKey, useMember, usePreferences } from '@/member';

/** The member's own reports on an album. Call `changed` after filing or deleting one. */
export function useSaleReports(albumId: string): Remote<SaleReport[]> & { changed: () => void } {
  const { client, estimates } = useMember();
  const [{ currency }] = usePreferences();
  const { data, error, refetch } = useQuery({
    queryKey: ['saleReports', albumId],
    queryFn: () => getMySaleReports(client, albumId),
    // A form that is tried again after a lost reply must aim at the same report as before.
    refetchOnReconnect: false,
    gcTime: 0,
  });

  function changed(): void {
    void refetch();
    estimates.forget(CONDITIONS.map((condition) => estimateKey({ albumId, condition }, currency)));
  }
  return { data, error, refetch, changed };
}
