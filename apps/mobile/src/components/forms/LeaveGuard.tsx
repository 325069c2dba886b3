import { ConfirmSheet } from '@cratefold/ui';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

interface LeaveGuardProps {
  hasUnsaved: boolean;
  /** Asked at the moment of leaving, which can come before the render that follows a save. */
  mayLeave?: () => boolean;
}

/** Asks before the screen is left by any road: the back button, a swipe, or Android's back. */
export function LeaveGuard({ hasUnsaved, mayLeave }: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved, ({ data }) =>
    mayLeave?.() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  if (!leaving) return null;
  return (
    <ConfirmSheet
      danger
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
