import { IconButton, optionsFrom, Screen, Segments } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/remote/OfflineBanner';
import { MyCollections, PendingDeletions } from '@/features/collections';
import { Queue } from '@/features/queue';
import { Shelf } from '@/features/shelf';
import type { ScreenProps } from '@/navigation/routes';

const PARTS = { collections: 'Collections', queue: 'Queue', shelf: 'Shelf' };

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const [part, setPart] = useState<keyof typeof PARTS>('collections');
  const actions = {
    collections: (
      <IconButton
        icon="add"
        label="New collection"
        onPress={() => navigation.navigate('CollectionEditor', {})}
      />
    ),
    queue: (
      <IconButton
        icon="flash-outline"
        label="Speedrate"
        onPress={() => navigation.navigate('Speedrate', { source: 'queue' })}
      />
    ),
    shelf: (
      <IconButton
        icon="barcode-outline"
        label="Scan a barcode"
        onPress={() => navigation.navigate('Scan')}
      />
    ),
  };

  return (
    <Screen title="Library" action={actions[part]}>
      <Segments options={optionsFrom(PARTS)} value={part} onChange={setPart} />
      <OfflineBanner consequence="Changes are kept and sent later." />
      <PendingDeletions />
      {part === 'collections' && <MyCollections />}
      {part === 'queue' && <Queue />}
      {part === 'shelf' && <Shelf />}
    </Screen>
  );
}
