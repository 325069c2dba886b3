import { countOf, withCommas, type Collection } from '@cratefold/contracts';
import { Inline, ProgressBar, Stack, Text } from '@cratefold/ui';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { HeroCard } from '@/components/art/HeroCard';

import { CollectionBadges } from './CollectionBadges';
import { Mosaic } from './Mosaic';

interface CollectionHeroProps extends PropsWithChildren {
  collection: Collection;
  heard: number | undefined;
  byline?: ReactNode;
}

export function CollectionHero({
  collection,
  heard,
  byline,
  children,
}: CollectionHeroProps): ReactElement {
  const { name, description, size, firstIds } = collection;
  return (
    <HeroCard
      title={name}
      art={<Mosaic albumIds={firstIds} size={128} />}
      badges={<CollectionBadges collection={collection} />}
    >
      {description !== '' && (
        <Text color="secondary" centered>
          {description}
        </Text>
      )}
      {byline}
      <Stack>
        {size > 0 && (
          <Stack gap="sm">
            <Text variant="small" color="secondary" centered>
              {heard === undefined
                ? countOf(size, 'album')
                : `Heard ${withCommas(heard)} of ${withCommas(size)}`}
            </Text>
            <ProgressBar label="Albums heard" fraction={(heard ?? 0) / size} />
          </Stack>
        )}
        <Inline wrap>{children}</Inline>
      </Stack>
    </HeroCard>
  );
}
