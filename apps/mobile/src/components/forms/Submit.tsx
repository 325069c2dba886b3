import { Button, Notice, Stack } from '@cratefold/ui';
import type { ReactElement } from 'react';

import type { Form } from '@/hooks/useForm';

export function Submit<Values>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}): ReactElement {
  return (
    <Stack>
      {form.status ? <Notice tone="danger" text={form.status} /> : null}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
