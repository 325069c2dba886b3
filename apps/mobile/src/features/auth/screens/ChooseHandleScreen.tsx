import { claimHandleInput } from '@cratefold/contracts';
import { Button, ConfirmSheet, Notice, Page, Screen, Text } from '@cratefold/ui';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';

import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useSession, useSessionStore } from '@/features/session';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';

import { HANDLE_FIELD } from '../components/fields';
import type { RefusedHandle } from '../hooks/useSignUpFlow';

export function ChooseHandleScreen({ refused }: { refused?: RefusedHandle }): ReactElement {
  const session = useSessionStore();
  const { device } = useSession();
  const firstTry = refused?.uid === device?.uid ? refused : undefined;
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useAction(() => session.deleteAccount(''));
  const form = useForm({
    schema: claimHandleInput.pick(['handle']),
    initialValues: { handle: firstTry?.handle ?? '' },
    onSubmit: ({ handle }) => session.claimHandle(handle),
  });

  return (
    <BottomSheetModalProvider>
      <Screen title="Choose a handle">
        <Page>
          <Text color="secondary">One last step before your first record.</Text>
          <FormField form={form} name="handle" {...HANDLE_FIELD} onSubmitEditing={form.submit} />
          {firstTry && form.submitCount === 0 && <Notice tone="danger" text={firstTry.reason} />}
          <Submit form={form} label="Continue" />
          <Button tone="secondary" label="Sign out" onPress={() => session.signOut()} />
          <Button
            tone="ghost"
            label="Delete my account"
            busy={deletion.isRunning}
            onPress={() => setIsAsking(true)}
          />
        </Page>
        {isAsking && (
          <ConfirmSheet
            danger
            title="Delete your account?"
            message="Your e-mail address and sign-in will be removed. Nothing else is stored yet."
            confirmLabel="Delete for good"
            onConfirm={deletion.run}
            onClose={() => setIsAsking(false)}
          />
        )}
      </Screen>
    </BottomSheetModalProvider>
  );
}
