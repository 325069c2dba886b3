import { claimHandleInput, paths } from '@cratefold/contracts';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import type { Services } from '../services';
import { signedInCallable } from '../shared/callable';
import { withId } from '../shared/documents';
import { TRIGGER, type FunctionsByName } from '../shared/runtime';
import { afterProfileEdit } from './after-profile-edit';
import { claimHandle } from './claim-handle';

export function accountFunctions(services: Services): FunctionsByName {
  return {
    claimHandle: signedInCallable(claimHandleInput, (input, token) =>
      claimHandle(services, token, input),
    ),
    onProfileUpdated: onDocumentUpdated(
      { ...TRIGGER, document: paths.profile('{uid}') },
      ({ data }) => data && afterProfileEdit(services.db, withId(data.before), withId(data.after)),
    ),
  };
}
