import {
  baseLanguage,
  paths,
  type Log,
  type Review,
  type ReviewId,
  type ReviewInput,
  type TranslateInput,
} from '@cratefold/contracts';
import { doc, serverTimestamp } from 'firebase/firestore';

import type { Client, UserClient } from '../client';
import { call } from '../shared/call';
import { getOne } from '../shared/read';
import { watchIfAllowed, type Observer, type Unsubscribe } from '../shared/watch';
import { write } from '../shared/write';
import { readLogAndReview, writeLog } from './log-writes';

export function getMyReview(client: UserClient, albumId: string): Promise<Review | null> {
  return getOne(client, paths.review(client.uid, albumId));
}

/** Null once the review is deleted, or hidden from this reader. */
export function watchReview(
  client: Client,
  { authorId, albumId }: ReviewId,
  observer: Observer<Review | null>,
): Unsubscribe {
  return watchIfAllowed(client, paths.review(authorId, albumId), observer);
}

/** Saves the log and its review together. With an empty body there is only the log. */
export function saveReview(client: UserClient, albumId: string, input: ReviewInput): Promise<Log> {
  const { rating, listenedOn, body, spoilerFree } = input;
  const ids = { userId: client.uid, albumId };
  const content = {
    rating,
    body,
    spoilerFree,
    language: baseLanguage(input.language),
    updatedAt: serverTimestamp(),
  };

  return write(client, async (transaction) => {
    const { log, review } = await readLogAndReview(client, transaction, albumId);
    if (!body) {
      transaction.delete(review.ref);
    } else if (review.exists()) {
      transaction.update(review.ref, content);
    } else {
      transaction.set(review.ref, {
        ...ids,
        ...content,
        likeCount: 0,
        hidden: false,
        createdAt: serverTimestamp(),
      });
    }
    return writeLog(transaction, log, { ...ids, rating, listenedOn });
  });
}

/** The log and its rating stay. */
export function deleteReview(client: UserClient, albumId: string): Promise<void> {
  return write(client, async (transaction) => {
    transaction.delete(doc(client.db, paths.review(client.uid, albumId)));
  });
}

export async function translateReview(client: Client, input: TranslateInput): Promise<string> {
  const { text } = await call<{ text: string }>(client, 'translateReview', input);
  return text;
}
