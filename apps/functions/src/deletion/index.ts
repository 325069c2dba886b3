import { accountStatusInput, deleteAccountInput } from '@cratefold/contracts';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import type { Services } from '../services';
import { openCallable, signedInCallable } from '../shared/callable';
import { findUser } from '../shared/members';
import { LONG, type FunctionsByName } from '../shared/runtime';
import { deleteOwnAccount } from './delete-own-account';
import { finishOpenDeletions } from './remove-account';

export function deletionFunctions(services: Services): FunctionsByName {
  return {
    deleteAccount: signedInCallable(
      deleteAccountInput,
      ({ handle }, token) => deleteOwnAccount(services, token, handle),
      LONG,
    ),
    finishDeletions: onSchedule({ ...LONG, schedule: '30 * * * *' }, () =>
      finishOpenDeletions(services),
    ),
    // A phone that has been signed out cannot tell a deletion from a password reset, and must wipe
    // its data only after the first. It has no token by then, so anyone may ask.
    accountStatus: openCallable(accountStatusInput, async ({ uid }) => ({
      isGone: !(await findUser(services.auth, { uid })),
    })),
  };
}
