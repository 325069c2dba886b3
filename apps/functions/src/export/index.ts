import { fields } from '@cratefold/contracts';

import type { Services } from '../services';
import { memberCallable } from '../shared/callable';
import { LONG, type FunctionsByName } from '../shared/runtime';
import { exportAccount } from './export-account';

export function exportFunctions(services: Services): FunctionsByName {
  return {
    exportAccount: memberCallable(
      services,
      fields({}),
      (_, member) => exportAccount(services, member.id),
      {
        ...LONG,
        memory: '1GiB',
      },
    ),
  };
}
