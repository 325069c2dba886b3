import { Icon, Row, SectionHeading } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';

import { describeCopy, useShelf } from '../hooks/useShelf';

export function OwnedCopies({ albumId }: { albumId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const copies = useShelf().filter((item) => item.albumId === albumId);
  if (copies.length === 0) return null;

  return (
    <>
      <SectionHeading title="Your copies" />
      {copies.map((copy) => (
        <Row
          key={copy.id}
          title={describeCopy(copy)}
          subtitle={copy.pressingNotes}
          leading={<Icon name="disc" size={28} color="accent" />}
          end={<Icon name="chevron-forward" size={16} color="secondary" />}
          onPress={() => navigation.navigate('OwnedItem', { itemId: copy.id })}
        />
      ))}
    </>
  );
}
