import { countOf, QUEUE } from '@cratefold/contracts';
import { ActionSheet, EmptyState, Inline, Text } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { titleOf } from '@/components/albums/albumText';
import { DragList } from '@/components/lists/DragList';
import { moveActions } from '@/components/lists/moveActions';
import { OnceSynced } from '@/components/lists/OnceSynced';
import { SyncMark } from '@/components/lists/SyncMark';
import { RateSheet } from '@/features/logs';
import { useAlbumSummary, useEntries, useListEditor } from '@/member';
import { useGoToSearch } from '@/navigation/routes';

import { QueueRow } from './QueueRow';

const REMOVED = 'Removed from your queue';

export function Queue(): ReactElement {
  const entries = useEntries(QUEUE);
  const queue = useListEditor(QUEUE);
  const goToSearch = useGoToSearch();
  const [sheet, setSheet] = useState<{ kind: 'rate' | 'options'; albumId: string } | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <DragList
        label="Queued albums"
        items={entries}
        onMove={queue.move}
        renderItem={({ albumId }, index) => (
          <QueueRow
            albumId={albumId}
            index={index}
            count={entries.length}
            onMove={(target) => queue.move(albumId, target)}
            onRemove={() => queue.remove(albumId, REMOVED)}
            onListened={() => setSheet({ kind: 'rate', albumId })}
            onOptions={() => setSheet({ kind: 'options', albumId })}
          />
        )}
        header={
          <Inline inset wrap>
            {entries.length > 0 && (
              <Text variant="small" color="secondary">
                {countOf(entries.length, 'album')} to hear
              </Text>
            )}
            <SyncMark listId={QUEUE} />
          </Inline>
        }
        empty={
          <OnceSynced>
            <EmptyState
              icon="time-outline"
              title="Nothing queued yet"
              message="Tap Queue on an album to save it for later."
              action={{ label: 'Find an album', onPress: goToSearch }}
            />
          </OnceSynced>
        }
      />
      {sheet?.kind === 'rate' && <RateSheet albumId={sheet.albumId} onClose={close} />}
      {sheet?.kind === 'options' && (
        <Options albumId={sheet.albumId} count={entries.length} onClose={close} />
      )}
    </>
  );
}

function Options({
  albumId,
  count,
  onClose,
}: {
  albumId: string;
  count: number;
  onClose: () => void;
}): ReactElement {
  const queue = useListEditor(QUEUE);
  const { data: album } = useAlbumSummary(albumId);
  return (
    <ActionSheet
      title={titleOf(album)}
      onClose={onClose}
      actions={[
        ...moveActions(count, (index) => queue.move(albumId, index)),
        {
          label: 'Remove',
          icon: 'trash-outline',
          danger: true,
          onPress: () => queue.remove(albumId, REMOVED),
        },
      ]}
    />
  );
}
