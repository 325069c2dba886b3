import { exportAccount } from '@cratefold/api';
import { today } from '@cratefold/contracts';

import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/services';

export function useExport(): Action {
  const { client, files } = useServices();
  return useAction(async () => {
    const data = await exportAccount(client);
    await files.shareJson(`cratefold-${today()}.json`, JSON.stringify(data, null, 2));
  });
}
