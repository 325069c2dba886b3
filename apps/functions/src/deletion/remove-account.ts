import { paths } from '@cratefold/contracts';
import { logger } from 'firebase-functions/v2';
import { HttpsError } from 'firebase-functions/v2/https';
import get from 'lodash/get';

import type { Firebase } from '../services';
import { pagesOf } from '../shared/documents';
import { DELETION_STEPS, type DeletionStep } from './steps';

/** Removes all that a person has in Cratefold. Safe to repeat, and to run twice at once. */
export async function removeAccount(
  firebase: Firebase,
  uid: string,
  steps: DeletionStep[] = DELETION_STEPS,
): Promise<void> {
  for (const step of steps) {
    try {
      await step.run(firebase, uid);
    } catch (error) {
      // The error's own message can name a document, and so the person.
      logger.error('An account deletion stopped', { step: step.name, code: get(error, 'code') });
      throw new HttpsError('aborted', 'Your account is not fully deleted yet. Try again.');
    }
  }
}

/** Finishes each deletion that was cut short. One that fails does not hold up the others. */
export async function finishOpenDeletions(firebase: Firebase): Promise<void> {
  let stillOpen = 0;
  for await (const page of pagesOf(firebase.db.collection(paths.deletions).select())) {
    for (const { id: uid } of page) {
      await removeAccount(firebase, uid).catch(() => (stillOpen += 1));
    }
  }
  if (stillOpen > 0) throw new Error(`Account deletions still open: ${stillOpen}`);
}
