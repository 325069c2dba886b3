import { ConfirmSheet, MenuGroup, MenuRow } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

interface DeleteRowProps {
  label: string;
  consequence: string;
  onConfirm: () => void;
}

/** Asks first. */
export function DeleteRow({ label, consequence, onConfirm }: DeleteRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <MenuGroup>
        <MenuRow danger icon="trash-outline" label={label} onPress={() => setIsAsking(true)} />
      </MenuGroup>
      {isAsking && (
        <ConfirmSheet
          danger
          title={`${label}?`}
          message={consequence}
          confirmLabel="Delete"
          onConfirm={onConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
