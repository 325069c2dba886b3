import { DAILY_LIMITS, paths, type LimitedAction } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { memberTransaction } from './members';

/** Counts one use against the member's daily limit, or refuses it. */
export function spendAllowance(db: Firestore, uid: string, action: LimitedAction): Promise<void> {
  const day = new Date().toISOString().slice(0, 10);
  return memberTransaction(db, uid, async (transaction) => {
    const allowance = await transaction.get(db.doc(paths.allowance(uid, action)));
    const used: number = allowance.get('day') === day ? allowance.get('used') : 0;
    if (used >= DAILY_LIMITS[action]) {
      const limit = `${DAILY_LIMITS[action]} ${action} a day`;
      throw new HttpsError('resource-exhausted', `The limit is ${limit}. Try again tomorrow.`);
    }
    transaction.set(allowance.ref, { day, used: used + 1 });
  });
}
