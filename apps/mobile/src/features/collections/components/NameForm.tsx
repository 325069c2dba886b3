import { collectionNameInput } from '@cratefold/contracts';
import type { ReactElement } from 'react';

import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';

import { useCreateCollection } from '../hooks/useCreateCollection';

interface NameFormProps {
  suggestion?: string;
  albumIds: string[];
  submitLabel: string;
  onCreated: (collectionId: string) => void;
}

/** Makes a private collection of these albums under the name typed. */
export function NameForm({
  suggestion = '',
  albumIds,
  submitLabel,
  onCreated,
}: NameFormProps): ReactElement {
  const create = useCreateCollection();
  const form = useForm({
    schema: collectionNameInput,
    initialValues: { name: suggestion },
    worksOffline: true,
    onSubmit: (details) => create(details, albumIds).then(onCreated),
  });
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="Name"
        hint="It starts out private."
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label={submitLabel} />
    </>
  );
}
