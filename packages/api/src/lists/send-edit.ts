import {
  applyEdit,
  diffEntries,
  entriesPath,
  firstIdsOf,
  headPath,
  paths,
  sizeProblem,
  type Edit,
  type List,
  type ListId,
} from '@cratefold/contracts';
import { doc, serverTimestamp, type Transaction } from 'firebase/firestore';

import type { UserClient } from '../client';
import { Refusal, Unreachable } from '../errors';
import { WHOLE_LIST_SECONDS } from '../shared/deadline';
import { write } from '../shared/write';
import { pullList } from './pull-list';

const STALE = 'stale';

/** After this many, the caller waits and reconnects, so that a stuck pull is not repeated flat out. */
const SEND_TRIES = 5;

/**
 * Applies an edit to the server's list, and gives that list afterwards. While the revisions agree,
 * the phone's copy is the server's list, so no entry is read and only those that change are written.
 */
export async function sendEdit(
  client: UserClient,
  deviceId: string,
  edit: Edit,
  lastCopy: List | undefined,
): Promise<List | undefined> {
  let copy = lastCopy;
  for (let tries = 0; tries < SEND_TRIES; tries += 1) {
    const outcome = await write(
      client,
      (transaction) => tryEdit(client, transaction, { deviceId, edit, copy }),
      WHOLE_LIST_SECONDS,
    );
    if (outcome !== STALE) return outcome;
    copy = await pullList(client, edit.listId, copy);
  }
  throw new Unreachable();
}

async function tryEdit(
  client: UserClient,
  transaction: Transaction,
  { deviceId, edit, copy }: { deviceId: string; edit: Edit; copy: List | undefined },
): Promise<List | undefined | typeof STALE> {
  const { db, uid } = client;
  // Sent again after a lost reply, these two could bring back what another device has since removed.
  const needsReceipt = edit.type === 'create' || edit.type === 'add';
  const [head, receipt] = await Promise.all([
    transaction.get(doc(db, headPath(uid, edit.listId))),
    needsReceipt ? transaction.get(doc(db, paths.receipt(uid, deviceId))) : undefined,
  ]);
  if (head.get('revision') !== copy?.revision) return STALE;
  if (receipt?.get('at') === edit.at) return copy;
  if (receipt) transaction.set(receipt.ref, { at: edit.at });

  const edited = applyEdit(copy, edit);
  if (edited === copy) return copy;
  if (!edited) {
    transaction.delete(head.ref);
    return undefined;
  }
  const problem = sizeProblem(edit.listId, edited.entries.length);
  if (problem) throw new Refusal(problem);

  const next = { ...edited, revision: edited.revision + 1 };
  writeChanges(client, transaction, edit.listId, { before: copy, after: next });
  return next;
}

function writeChanges(
  { db, uid }: UserClient,
  transaction: Transaction,
  listId: ListId,
  { before, after }: { before: List | undefined; after: List },
): void {
  const { revision, details, entries } = after;
  transaction.set(doc(db, headPath(uid, listId)), {
    ...(details && { ...details, userId: uid }),
    revision,
    size: entries.length,
    firstIds: firstIdsOf(entries),
    updatedAt: serverTimestamp(),
  });

  const { changed, removed } = diffEntries(before?.entries ?? [], entries);
  for (const { id, ...fields } of changed) {
    transaction.set(doc(db, entriesPath(uid, listId), id), { ...fields, revision });
  }
  for (const { id } of removed) transaction.delete(doc(db, entriesPath(uid, listId), id));
}
