import { addAlbum } from '@cratefold/api';
import { manualAlbumInput, type ManualAlbumInput } from '@cratefold/contracts';
import { Button, Sheet, showToast, Text } from '@cratefold/ui';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { AlbumHeading } from '@/components/albums/AlbumHeading';
import { FormScreen } from '@/components/forms/FormScreen';
import { usePhotoUpload } from '@/features/photos';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useMember } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { AlbumFields } from '../components/AlbumFields';

export function ManualAddScreen({ route, navigation }: ScreenProps<'ManualAdd'>): ReactElement {
  const { title = '', barcode = '' } = route.params;
  const { client } = useMember();
  const queries = useQueryClient();
  const cover = usePhotoUpload();
  const [requestId] = useState(randomUUID);
  const [namesakeId, setNamesakeId] = useState<string | null>(null);

  function open(albumId: string, release: () => void): void {
    release();
    navigation.replace('Album', { albumId, scannedBarcode: route.params.barcode });
  }

  async function add(input: ManualAlbumInput, release: () => void): Promise<void> {
    const { outcome, albumId } = await addAlbum(client, {
      ...input,
      coverKey: (await cover.send()) ?? null,
    });
    if (outcome === 'namesake') return setNamesakeId(albumId);
    if (outcome === 'knownBarcode') {
      showToast('That barcode belongs to this album');
      void cover.withdraw();
    }
    for (const list of ['search', 'discography', 'discover'] as const) {
      void queries.invalidateQueries({ queryKey: [list] });
    }
    open(albumId, release);
  }

  const form = useForm({
    schema: manualAlbumInput,
    initialValues: manualAlbumInput.cast({ title, barcode, requestId, artist: '', type: 'album' }),
    onSubmit: add,
  });
  const addingAnyway = useAction(() => add({ ...form.values, allowNamesake: true }, form.release));

  return (
    <FormScreen
      title="Add an album"
      form={form}
      hasUnsaved={cover.chosen !== undefined}
      submitLabel={cover.hasFailed ? 'Retry' : 'Add album'}
    >
      <Text color="secondary">Everyone will be able to find it, marked as user-added.</Text>
      <AlbumFields form={form} cover={cover} />
      {namesakeId !== null && (
        <Sheet title="Is this the same album?" onClose={() => setNamesakeId(null)}>
          <AlbumHeading albumId={namesakeId} />
          <Button
            label="Yes, open it"
            onPress={() => {
              void cover.withdraw();
              open(namesakeId, form.release);
            }}
          />
          <Button
            tone="secondary"
            label="No, add mine"
            busy={addingAnyway.isRunning}
            onPress={addingAnyway.run}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
