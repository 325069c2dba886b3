import { describeError, Refusal } from '@cratefold/api';
import { Button, ProgressBar, showToast, Stack } from '@cratefold/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePhotoAccess } from '../hooks/usePhotoAccess';
import type { PhotoUpload } from '../hooks/usePhotoUpload';

/** Opens the photo picker and shows the upload's progress. Hidden when photo access is denied. */
export function PhotoButton({
  label,
  upload,
}: {
  label: string;
  upload: PhotoUpload;
}): ReactElement | null {
  const access = usePhotoAccess();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => (await access.request()) && upload.choose(),
    onError: (error) =>
      showToast(
        error instanceof Refusal ? describeError(error) : 'That photo could not be opened',
        { tone: 'danger' },
      ),
  });

  if (access.isDenied) return null;
  return (
    <Stack fill gap="sm">
      <Button
        tone="secondary"
        icon="image-outline"
        label={label}
        busy={isPending}
        onPress={mutate}
      />
      {upload.progress !== undefined && (
        <ProgressBar label="Uploading" fraction={upload.progress} />
      )}
    </Stack>
  );
}
