import { paths } from '@cratefold/contracts';

import { db } from '../support/server';

/** Writes many reviews as the server, each at its own `minute`. */
export async function seedReviews(reviews) {
  const batch = db.batch();
  for (const { minute = 0, ...review } of reviews) {
    const usual = {
      rating: 4,
      body: 'Words',
      language: 'en',
      likeCount: 0,
      hidden: false,
      createdAt: new Date(minute * 60_000),
    };
    batch.set(db.doc(paths.review(review.userId, review.albumId)), { ...usual, ...review });
  }
  await batch.commit();
}
