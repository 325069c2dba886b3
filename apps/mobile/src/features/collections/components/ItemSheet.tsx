import { albumNoteInput, positionInput, type Collection } from '@cratefold/contracts';
import { MenuGroup, MenuRow, Sheet } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { titleOf } from '@/components/albums/albumText';
import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { moveActions } from '@/components/lists/moveActions';
import { useForm } from '@/hooks/useForm';
import { useAlbumSummary, useListEditor, useMember } from '@/member';

import type { Item } from '../arrange';

interface ItemSheetProps {
  collection: Collection;
  item: Item;
  onClose: () => void;
}

export function ItemSheet({ collection, item, onClose }: ItemSheetProps): ReactElement {
  const { library } = useMember();
  const editor = useListEditor(collection.id);
  const title = titleOf(useAlbumSummary(item.id).data);
  const [step, setStep] = useState<'menu' | 'note' | 'position'>('menu');

  function moveTo(index: number): void {
    editor.move(item.id, index);
    onClose();
  }

  function remove(): void {
    editor.remove(item.id, 'Removed from the collection');
    onClose();
  }

  const noteForm = useForm({
    schema: albumNoteInput,
    initialValues: { note: item.entry.note ?? '' },
    worksOffline: true,
    onSubmit: (fields) =>
      library.edit(collection.id, { type: 'change', entryId: item.id, fields }).then(onClose),
  });
  const positionForm = useForm({
    schema: positionInput(collection.size),
    initialValues: { position: '' },
    worksOffline: true,
    onSubmit: ({ position }) => moveTo(Number(position) - 1),
  });

  return (
    <Sheet title={title} hasUnsaved={noteForm.dirty} onClose={onClose}>
      {step === 'menu' && (
        <MenuGroup>
          <MenuRow
            opens
            icon="create-outline"
            label={item.entry.note ? 'Edit note' : 'Add a note'}
            onPress={() => setStep('note')}
          />
          {moveActions(collection.size, moveTo).map((action) => (
            <MenuRow key={action.label} {...action} />
          ))}
          <MenuRow
            opens
            icon="keypad-outline"
            label="Move to position"
            onPress={() => setStep('position')}
          />
          <MenuRow danger icon="trash-outline" label="Remove" onPress={remove} />
        </MenuGroup>
      )}
      {step === 'note' && (
        <>
          <FormField
            form={noteForm}
            name="note"
            label="Note"
            multiline
            autoFocus
            hint={collection.isPublic ? 'Anyone who opens the collection sees this.' : undefined}
          />
          <Submit form={noteForm} label="Save note" />
        </>
      )}
      {step === 'position' && (
        <>
          <FormField
            form={positionForm}
            name="position"
            label="Position"
            inputMode="numeric"
            autoFocus
            hint={`Now ${item.index + 1} of ${collection.size}`}
          />
          <Submit form={positionForm} label="Move" />
        </>
      )}
    </Sheet>
  );
}
