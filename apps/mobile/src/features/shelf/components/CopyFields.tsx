import { FORMAT_NAMES, type OwnedItemInput } from '@cratefold/contracts';
import { ChoiceField, optionsFrom } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { bind } from '@/components/forms/bind';
import { FormField } from '@/components/forms/FormField';
import { CONDITION_OPTIONS } from '@/components/forms/options';
import type { Form } from '@/hooks/useForm';

export function CopyFields({ form }: { form: Form<OwnedItemInput> }): ReactElement {
  return (
    <>
      <ChoiceField title="Format" options={optionsFrom(FORMAT_NAMES)} {...bind(form, 'format')} />
      <ChoiceField title="Condition" options={CONDITION_OPTIONS} {...bind(form, 'condition')} />
      <FormField
        form={form}
        name="pressingNotes"
        label="Pressing notes"
        placeholder="Year, country, colour…"
      />
    </>
  );
}
