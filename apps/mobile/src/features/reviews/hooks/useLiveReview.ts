import { watchReview } from '@cratefold/api';
import type { Review, ReviewId } from '@cratefold/contracts';
import { useQueryClient } from '@tanstack/react-query';

import type { Remote } from '@/hooks/remote';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/member';

/** When its likes change, the lists that led here are read again, so that going back agrees. */
export function useLiveReview({ authorId, albumId }: ReviewId): Remote<Review | null> {
  const { client } = useMember();
  const queries = useQueryClient();

  return useLive(`${authorId}/${albumId}`, ({ next, error }) => {
    let previous: Review | null = null;
    return watchReview(
      client,
      { authorId, albumId },
      {
        next(review) {
          if (previous && previous.likeCount !== review?.likeCount) {
            void queries.invalidateQueries({ queryKey: ['albumReviews', albumId] });
            void queries.invalidateQueries({ queryKey: ['listening', authorId, 'reviews'] });
          }
          previous = review;
          next(review);
        },
        error,
      },
    );
  });
}
