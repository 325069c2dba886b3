import { paths, type Report, type ReportInput } from '@cratefold/contracts';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { spendAllowance } from '../shared/allowance';
import { memberTransaction } from '../shared/members';
import { targetIdOf, targetPathOf } from './targets';

export async function fileReport(db: Firestore, uid: string, input: ReportInput): Promise<void> {
  if (input.authorId === uid) {
    throw new HttpsError('invalid-argument', 'You cannot report your own review');
  }
  await spendAllowance(db, uid, 'reports');

  const report: Omit<Report, 'id'> = {
    ...input,
    targetType: input.authorId ? 'review' : 'album',
    targetId: targetIdOf(input),
    reporterId: uid,
    state: 'open',
  };
  await memberTransaction(db, uid, async (transaction) => {
    const [target, earlier] = await Promise.all([
      transaction.get(db.doc(targetPathOf(input))),
      transaction.get(db.collection(paths.reports).doc(`${uid}_${report.targetId}`)),
    ]);
    if (!target.exists || target.get('hidden')) {
      throw new HttpsError('not-found', `That ${report.targetType} is not available`);
    }
    if (target.get('source') === 'catalogue') {
      throw new HttpsError('failed-precondition', 'Only albums that members added can be reported');
    }
    if (earlier.exists) throw new HttpsError('already-exists', 'You have already reported this');
    transaction.create(earlier.ref, { ...report, createdAt: FieldValue.serverTimestamp() });
  });
}
