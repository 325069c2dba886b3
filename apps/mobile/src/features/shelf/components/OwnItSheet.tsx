import { countOf, ownedItemInput, SHELF } from '@cratefold/contracts';
import { Notice, Sheet, showToast } from '@cratefold/ui';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';
import { useMember, usePreferences } from '@/member';

import { useShelf } from '../hooks/useShelf';
import { CopyFields } from './CopyFields';

interface OwnItSheetProps {
  albumId: string;
  barcode?: string;
  onClose: () => void;
}

export function OwnItSheet({ albumId, barcode, onClose }: OwnItSheetProps): ReactElement {
  const { library } = useMember();
  const [{ currency }] = usePreferences();
  const owned = useShelf().filter((item) => item.albumId === albumId).length;
  const pressingNotes = barcode ? `Barcode ${barcode}` : '';

  const form = useForm({
    schema: ownedItemInput,
    initialValues: { format: 'vinyl', condition: 'NM', pressingNotes, purchasePrice: '', currency },
    worksOffline: true,
    async onSubmit(values, release) {
      const copy = { id: randomUUID(), albumId, fields: { ...values, purchasePrice: null } };
      await library.edit(SHELF, { type: 'add', entries: [copy] });
      release();
      onClose();
      showToast('Added to your shelf');
    },
  });

  return (
    <Sheet
      title="Own it"
      hasUnsaved={form.values.pressingNotes !== pressingNotes}
      onClose={onClose}
    >
      {owned > 0 && (
        <Notice
          icon="disc-outline"
          text={`You already own ${countOf(owned, 'copy', 'copies')} of this.`}
        />
      )}
      <CopyFields form={form} />
      <Submit form={form} label="Add to shelf" />
    </Sheet>
  );
}
