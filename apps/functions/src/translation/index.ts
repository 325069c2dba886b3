import { paths, translateInput } from '@cratefold/contracts';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import type { Services } from '../services';
import { memberCallable } from '../shared/callable';
import { deleteMatching } from '../shared/documents';
import { QUICK, TRIGGER, type FunctionsByName } from '../shared/runtime';
import { sourceHashOf, translateReview } from './translate-review';

export function translationFunctions(services: Services): FunctionsByName {
  return {
    translateReview: memberCallable(
      services,
      translateInput,
      async (input, member) => ({ text: await translateReview(services, member.id, input) }),
      { ...QUICK, secrets: services.secrets.translator },
    ),
    // Stale translations are never served. This removes them, since they hold withdrawn words.
    onReviewEdited: onDocumentUpdated(
      { ...TRIGGER, document: 'profiles/{uid}/reviews/{albumId}' },
      async ({ data, params }) => {
        if (!data || sourceHashOf(data.before) === sourceHashOf(data.after)) return;
        await deleteMatching(
          services.db.collection(paths.translations(params.uid, params.albumId)),
        );
      },
    ),
  };
}
