import {
  changedFields,
  collectionInput,
  countOf,
  NEW_COLLECTION,
  type CollectionDetails,
} from '@cratefold/contracts';
import { MenuGroup, SwitchRow } from '@cratefold/ui';
import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';

import { bind } from '@/components/forms/bind';
import { DeleteRow } from '@/components/forms/DeleteRow';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/hooks/useForm';
import { useListEditor, useMember } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { useCreateCollection } from '../hooks/useCreateCollection';
import { useMyCollection } from '../hooks/useMyCollections';

export function CollectionEditorScreen({
  route,
  navigation,
}: ScreenProps<'CollectionEditor'>): ReactElement {
  const { collectionId = '' } = route.params;
  const { client, library } = useMember();
  const existing = useMyCollection(collectionId);
  const editor = useListEditor(collectionId);
  const create = useCreateCollection();
  const [initialValues] = useState<CollectionDetails>(() =>
    pick(existing ?? NEW_COLLECTION, ['name', 'description', 'isPublic', 'isRanked']),
  );

  const form = useForm({
    schema: collectionInput,
    initialValues,
    worksOffline: true,
    async onSubmit(details, release) {
      if (collectionId) {
        await library.edit(collectionId, {
          type: 'describe',
          fields: changedFields(initialValues, details),
        });
        release();
        navigation.goBack();
      } else {
        const created = await create(details);
        release();
        navigation.replace('Collection', { ownerId: client.uid, collectionId: created });
      }
    },
  });

  function remove(): void {
    form.release();
    navigation.pop(2);
    editor.edit({ type: 'delete' });
  }

  return (
    <FormScreen
      title={collectionId ? 'Edit collection' : 'New collection'}
      form={form}
      submitLabel={collectionId ? 'Save' : 'Create'}
    >
      <FormField form={form} name="name" label="Name" autoFocus={!collectionId} />
      <FormField
        form={form}
        name="description"
        label="Description"
        placeholder="Optional"
        multiline
      />
      <MenuGroup>
        <SwitchRow
          label="Public"
          hint={
            form.values.isPublic ? 'Any member can see it, with its notes.' : 'Only you can see it.'
          }
          {...bind(form, 'isPublic')}
        />
        <SwitchRow label="Ranked" hint="Numbers the albums." {...bind(form, 'isRanked')} />
      </MenuGroup>
      {existing && (
        <DeleteRow
          label="Delete collection"
          consequence={`“${existing.name}” will be deleted for good, with its ${countOf(existing.size, 'album')} and their notes.`}
          onConfirm={remove}
        />
      )}
    </FormScreen>
  );
}
