import { normaliseHandle } from '@cratefold/contracts';
import { Button, Page, TextField } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { useMyProfile } from '@/member';

import { Consequences } from '../components/Consequences';
import { DeleteButton } from '../components/DeleteButton';
import { useExport } from '../hooks/useExport';

export function DeleteAccountScreen(): ReactElement {
  const { handle } = useMyProfile();
  const exporting = useExport();
  const [typed, setTyped] = useState('');

  return (
    <BackScreen title="Delete my account">
      <Page>
        <Consequences />
        <Button
          tone="secondary"
          icon="download-outline"
          label="Export my data first"
          busy={exporting.isRunning}
          onPress={exporting.run}
        />
        <TextField
          label="Type your handle to confirm"
          hint={`Your handle is ${handle}`}
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <DeleteButton
          label="Delete everything"
          typedHandle={typed}
          disabled={normaliseHandle(typed) !== handle || exporting.isRunning}
        />
      </Page>
    </BackScreen>
  );
}
