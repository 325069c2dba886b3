import { countOf, QUEUE } from '@cratefold/contracts';
import { Button, Notice } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { RetryNotice } from '@/components/remote/RetryNotice';
import { useEntries, useListEditor } from '@/member';

import type { QuickRating } from '../hooks/useQuickRatings';

interface SessionNoticesProps {
  ratings: QuickRating[];
  onRetry: (albumId: string, rating: number) => void;
}

/** Failed saves, or else the offer to unqueue what was rated. Neither interrupts the rating. */
export function SessionNotices({ ratings, onRetry }: SessionNoticesProps): ReactElement | null {
  const queue = useListEditor(QUEUE);
  const stillQueued = useEntries(QUEUE).filter(({ id }) =>
    ratings.some(({ albumId, state }) => albumId === id && state === 'saved'),
  );
  const failed = ratings.filter(({ state }) => state === 'failed');

  if (failed.length > 0) {
    const retry = (): void => failed.forEach(({ albumId, rating }) => onRetry(albumId, rating));
    return <RetryNotice text={`${countOf(failed.length, 'rating')} not saved`} onRetry={retry} />;
  }
  if (stillQueued.length === 0) return null;
  return (
    <Notice
      inset
      tone="secondary"
      icon="time-outline"
      text={`${countOf(stillQueued.length, 'rated album')} still queued`}
    >
      <Button
        tone="ghost"
        label="Remove"
        onPress={() => stillQueued.forEach(({ id }) => queue.edit({ type: 'remove', entryId: id }))}
      />
    </Notice>
  );
}
