import { countOf, QUEUE, SHELF } from '@cratefold/contracts';
import type { ColorName } from '@cratefold/theme';
import { Card, Icon, Inline, Text, type IconName } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useMyCollections } from '@/features/collections';
import { useEntries, useMyProfile } from '@/member';

export function Consequences(): ReactElement {
  const profile = useMyProfile();
  const collections = useMyCollections();
  const queue = useEntries(QUEUE);
  const shelf = useEntries(SHELF);

  const going = [
    `${countOf(profile.logCount, 'log')} and ${countOf(profile.reviewCount, 'review')}`,
    countOf(collections.length, 'collection'),
    `${countOf(queue.length, 'queued album')} and ${countOf(shelf.length, 'shelf item')}`,
    `${countOf(profile.followingCount + profile.followedArtistCount, 'follow')} and ${countOf(profile.followerCount, 'follower')}`,
    'Your profile, photos, likes, reports and sale prices',
    'Your sign-in, and all that is stored on your phones',
  ];
  const staying = [
    'Albums you added by hand, with no link to you',
    'Copies that others saved of your public collections',
    `The handle @${profile.handle} becomes free for anyone`,
  ];

  return (
    <>
      <Points title="Deleted at once, for good" icon="close" color="danger" points={going} />
      <Points title="What stays" icon="checkmark" color="accent" points={staying} />
    </>
  );
}

interface PointsProps {
  title: string;
  icon: IconName;
  color: ColorName;
  points: string[];
}

function Points({ title, icon, color, points }: PointsProps): ReactElement {
  return (
    <Card gap="sm">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {points.map((point) => (
        <Inline key={point}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="small" color="secondary">
            {point}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}
