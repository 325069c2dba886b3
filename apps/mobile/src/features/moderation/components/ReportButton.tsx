import { fileReport } from '@cratefold/api';
import { reportInput, type ReportInput } from '@cratefold/contracts';
import { IconButton, Sheet, showToast } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';
import { useMember } from '@/member';

export function ReportButton({ albumId, authorId }: Omit<ReportInput, 'reason'>): ReactElement {
  const { client } = useMember();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    schema: reportInput,
    initialValues: { albumId, authorId, reason: '' },
    async onSubmit(report) {
      await fileReport(client, report);
      setIsOpen(false);
      showToast('Reported. A moderator will take a look.');
    },
  });

  return (
    <>
      <IconButton icon="flag-outline" label="Report" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={authorId ? 'Report this review' : 'Report this album'}
          onClose={() => setIsOpen(false)}
        >
          <FormField
            form={form}
            name="reason"
            label="What is wrong with it?"
            hint="Only moderators see this."
            multiline
          />
          <Submit form={form} label="Send report" />
        </Sheet>
      )}
    </>
  );
}
