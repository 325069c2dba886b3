import { onDocumentDeleted } from 'firebase-functions/v2/firestore';

import type { Services } from '../services';
import { TRIGGER, type FunctionsByName } from '../shared/runtime';
import { removeReviewTraces } from './remove-review-traces';

export function reviewFunctions({ db }: Services): FunctionsByName {
  return {
    onReviewDeleted: onDocumentDeleted(
      { ...TRIGGER, document: 'profiles/{authorId}/reviews/{albumId}' },
      ({ params }) => removeReviewTraces(db, params),
    ),
  };
}
