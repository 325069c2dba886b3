import { countOf } from '@cratefold/contracts';
import { ConfirmSheet, MenuRow } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { useSessionStore } from '@/features/session';
import { useLibrary } from '@/member';

export function SignOutRow(): ReactElement {
  const session = useSessionStore();
  const waiting = useLibrary(({ pending }) => pending.length);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label="Sign out"
        onPress={() => (waiting > 0 ? setIsAsking(true) : session.signOut())}
      />
      {isAsking && (
        <ConfirmSheet
          danger
          title={`${countOf(waiting, 'change')} not synced`}
          message="Changes that are only on this phone are lost when you sign out. Connect first to keep them."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => session.signOut()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
