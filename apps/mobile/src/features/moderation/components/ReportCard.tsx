import { resolveReport, watchReview } from '@cratefold/api';
import type { Report, Review, ReviewId } from '@cratefold/contracts';
import { space } from '@cratefold/theme';
import { Badge, Bleed, Button, Card, Inline, Notice, Text } from '@cratefold/ui';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumLink } from '@/components/albums/AlbumLink';
import { Pending } from '@/components/remote/Pending';
import { ReviewByline } from '@/components/reviews/ReviewByline';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/member';
import { useLookup } from '@/state/useLookup';

const LISTS_WITH_CONTENT = [
  'albums',
  'albumReviews',
  'discography',
  'discover',
  'listening',
  'search',
] as const;

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { id: reportId, albumId, authorId, reason } = report;
  const { client } = useMember();
  const queries = useQueryClient();
  const dismissal = useAction(() => resolveReport(client, { reportId, state: 'dismissed' }));
  const hiding = useAction(async () => {
    await resolveReport(client, { reportId, state: 'hidden' });
    for (const list of LISTS_WITH_CONTENT) void queries.invalidateQueries({ queryKey: [list] });
  });

  return (
    <View style={styles.spacing}>
      <Card inset>
        <Inline>
          <Badge tone="secondary" text={authorId ? 'Review' : 'User-added album'} />
        </Inline>
        <AlbumLink albumId={albumId} />
        {authorId !== null && <ReportedReview authorId={authorId} albumId={albumId} />}
        <Notice icon="flag-outline" text={reason} />
        <Inline>
          <Button grow tone="danger" label="Hide" busy={hiding.isRunning} onPress={hiding.run} />
          <Button
            grow
            tone="secondary"
            label="Dismiss"
            busy={dismissal.isRunning}
            onPress={dismissal.run}
          />
        </Inline>
      </Card>
    </View>
  );
}

function ReportedReview({ authorId, albumId }: ReviewId): ReactElement {
  const { client, people } = useMember();
  const { data: author } = useLookup(people, authorId);
  const review = useLive<Review | null>(`${authorId}/${albumId}`, (observer) =>
    watchReview(client, { authorId, albumId }, observer),
  );

  if (review.data === undefined) {
    return (
      <Bleed>
        <Pending on={review} rows={1} part="The review" />
      </Bleed>
    );
  }
  if (review.data === null) {
    return <Text color="secondary">The author has deleted this review.</Text>;
  }
  return (
    <>
      <ReviewByline review={review.data} author={author} />
      <Text>{review.data.body}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  spacing: { paddingVertical: space.sm },
});
