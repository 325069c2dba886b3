import { isCollection, QUEUE, SHELF, type ListId } from '@cratefold/contracts';
import { Button, Inline } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { AddToCollectionSheet } from '@/features/collections';
import { RateSheet, useMyLog } from '@/features/logs';
import { OwnItSheet } from '@/features/shelf';
import { useLibrary, useListEditor, useMember } from '@/member';
import { useAppNavigation, type Routes } from '@/navigation/routes';
import { useStore } from '@/state/Store';

import { ActionTile } from './ActionTile';

function useListening(albumId: string): { isLogged: boolean; label: string } {
  const { data: log } = useMyLog(albumId);
  // Until the log arrives, and offline, the phone knows only whether there is one.
  const isHeard = useStore(useMember().heard, (heard) => heard?.ids.has(albumId) ?? false);
  const isLogged = log === undefined ? isHeard : log !== null;
  if (!isLogged) return { isLogged, label: 'Log or rate' };
  return { isLogged, label: log?.rating ? `Rated ${log.rating}` : 'Logged' };
}

function useListsHolding(albumId: string): ListId[] {
  const lists = useLibrary((library) => library.lists);
  return [...lists].flatMap(([listId, { entries }]) =>
    entries.some((entry) => entry.albumId === albumId) ? listId : [],
  );
}

export function AlbumActions({ albumId, scannedBarcode }: Routes['Album']): ReactElement {
  const navigation = useAppNavigation();
  const listening = useListening(albumId);
  const queue = useListEditor(QUEUE);
  const holders = useListsHolding(albumId);
  const isQueued = holders.includes(QUEUE);
  const [sheet, setSheet] = useState<'rate' | 'collect' | 'own' | null>(
    scannedBarcode ? 'own' : null,
  );
  const close = (): void => setSheet(null);

  return (
    <>
      <Inline wrap>
        <Button
          grow
          icon={listening.isLogged ? 'star' : 'star-outline'}
          label={listening.label}
          onPress={() => setSheet('rate')}
        />
        <Button
          grow
          tone="secondary"
          icon="create-outline"
          label="Write review"
          onPress={() => navigation.navigate('ReviewEditor', { albumId })}
        />
      </Inline>
      <Inline gap="xs">
        <ActionTile
          icon="time-outline"
          label={isQueued ? 'Queued' : 'Queue'}
          isOn={isQueued}
          onPress={() =>
            isQueued ? queue.remove(albumId, 'Removed from your queue') : queue.add(albumId)
          }
        />
        <ActionTile
          icon="albums-outline"
          label="Add to collection"
          isOn={holders.some(isCollection)}
          onPress={() => setSheet('collect')}
        />
        <ActionTile
          icon="disc-outline"
          label="Own it"
          isOn={holders.includes(SHELF)}
          onPress={() => setSheet('own')}
        />
      </Inline>

      {sheet === 'rate' && <RateSheet albumId={albumId} onClose={close} />}
      {sheet === 'collect' && <AddToCollectionSheet albumId={albumId} onClose={close} />}
      {sheet === 'own' && <OwnItSheet albumId={albumId} barcode={scannedBarcode} onClose={close} />}
    </>
  );
}
