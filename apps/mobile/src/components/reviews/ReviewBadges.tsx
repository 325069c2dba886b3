import { countOf, type Review } from '@cratefold/contracts';
import { Badge, Inline } from '@cratefold/ui';
import type { ReactElement } from 'react';

export function ReviewBadges({ review }: { review: Review }): ReactElement | null {
  const { likeCount, spoilerFree, hidden } = review;
  if (likeCount === 0 && !spoilerFree && !hidden) return null;
  return (
    <Inline wrap>
      {likeCount > 0 && <Badge tone="secondary" icon="heart" text={countOf(likeCount, 'like')} />}
      {spoilerFree && <Badge tone="secondary" text="Spoiler-free" />}
      {hidden && <Badge tone="danger" icon="eye-off" text="Hidden by a moderator" />}
    </Inline>
  );
}
