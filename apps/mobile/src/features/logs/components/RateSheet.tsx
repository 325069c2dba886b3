import { deleteLog, rateAlbum } from '@cratefold/api';
import type { Log } from '@cratefold/contracts';
import { Bleed, Button, Notice, Sheet } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { titleOf } from '@/components/albums/albumText';
import { StarInput } from '@/components/ratings/StarInput';
import { Pending } from '@/components/remote/Pending';
import { useAction } from '@/hooks/useAction';
import { useAlbumSummary, useMember } from '@/member';

import { useLogChanged, useMyLog } from '../hooks/useMyLog';
import { useQueueOffer } from './QueueOffer';

export function RateSheet({
  albumId,
  onClose,
}: {
  albumId: string;
  onClose: () => void;
}): ReactElement {
  const { data: album } = useAlbumSummary(albumId);
  const log = useMyLog(albumId);
  const logChanged = useLogChanged();
  const offerQueueRemoval = useQueueOffer();

  function finish(saved: Log | null): void {
    logChanged(albumId, saved);
    onClose();
    if (saved) offerQueueRemoval(albumId);
  }

  return (
    <Sheet title={`Rate ${titleOf(album)}`} onClose={onClose}>
      {log.data === undefined ? (
        <Bleed>
          <Pending on={log} rows={2} />
        </Bleed>
      ) : (
        <RateForm albumId={albumId} log={log.data} onDone={finish} />
      )}
    </Sheet>
  );
}

interface RateFormProps {
  albumId: string;
  log: Log | null;
  onDone: (log: Log | null) => void;
}

function RateForm({ albumId, log, onDone }: RateFormProps): ReactElement {
  const { client } = useMember();
  const [rating, setRating] = useState(log?.rating ?? null);
  const [isAsking, setIsAsking] = useState(false);
  const saving = useAction(() => rateAlbum(client, albumId, rating).then(onDone));
  const deletion = useAction(() => deleteLog(client, albumId).then(() => onDone(null)));

  if (isAsking) {
    return (
      <>
        <Notice text="Deleting the log also deletes your rating and your review of this album." />
        <Button
          tone="danger"
          label="Delete log and review"
          busy={deletion.isRunning}
          onPress={deletion.run}
        />
        <Button tone="secondary" label="Cancel" onPress={() => setIsAsking(false)} />
      </>
    );
  }
  return (
    <>
      <StarInput value={rating} onChange={setRating} />
      <Button
        label={rating === null ? 'Log without a rating' : 'Save rating'}
        busy={saving.isRunning}
        onPress={saving.run}
      />
      {log && <Button tone="secondary" label="Delete log" onPress={() => setIsAsking(true)} />}
    </>
  );
}
