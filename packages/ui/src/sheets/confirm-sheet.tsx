import type { ReactElement } from 'react';

import { Button } from '../controls/button';
import { Text } from '../text';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text color="secondary">{message}</Text>
      <Button
        label={confirmLabel}
        tone={danger ? 'danger' : 'primary'}
        onPress={() => {
          sheet.onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel} tone="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
