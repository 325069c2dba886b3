import { describeError, lookUpBarcode } from '@cratefold/api';
import { barcodeDigits, barcodeInput } from '@cratefold/contracts';
import { Button, EmptyState, Page } from '@cratefold/ui';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { FormField } from '@/components/forms/FormField';
import { Submit } from '@/components/forms/Submit';
import { useForm } from '@/hooks/useForm';
import { useMember } from '@/member';
import type { ScreenProps } from '@/navigation/routes';
import { requireConnection } from '@/services/connection';

import { Viewfinder } from '../components/Viewfinder';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { client } = useMember();
  const {
    mutate,
    reset,
    status,
    error,
    data: foundId,
    variables: barcode = '',
  } = useMutation({
    mutationFn: async (digits: string) => {
      requireConnection();
      return lookUpBarcode(client, digits);
    },
  });

  function lookUp(printed: string): void {
    const scannedBarcode = barcodeDigits(printed);
    void notificationAsync();
    mutate(scannedBarcode, {
      onSuccess: (albumId) => albumId && navigation.replace('Album', { albumId, scannedBarcode }),
    });
  }

  const form = useForm({
    schema: barcodeInput,
    initialValues: { barcode: '' },
    worksOffline: true,
    onSubmit: (typed) => lookUp(typed.barcode),
  });
  const scanAgain = <Button tone="secondary" label="Scan another" onPress={reset} />;

  return (
    <BackScreen title="Scan">
      <Page>
        {status === 'idle' && (
          <>
            <Viewfinder onRead={lookUp} />
            <FormField
              form={form}
              name="barcode"
              label="Enter barcode"
              inputMode="numeric"
              onSubmitEditing={form.submit}
            />
            <Submit form={form} label="Look up" />
          </>
        )}
        {status === 'pending' && (
          <EmptyState icon="barcode-outline" title="Looking it up…" message={barcode} />
        )}
        {status === 'error' && (
          <EmptyState
            icon="cloud-offline-outline"
            title="Can’t look this up"
            message={describeError(error)}
            action={{ label: 'Retry', onPress: () => lookUp(barcode) }}
          >
            {scanAgain}
          </EmptyState>
        )}
        {foundId === null && (
          <EmptyState
            icon="help"
            title="Unknown barcode"
            message={`${barcode} is not in the catalogue yet.`}
            action={{
              label: 'Add album manually',
              onPress: () => navigation.replace('ManualAdd', { barcode }),
            }}
          >
            {scanAgain}
          </EmptyState>
        )}
      </Page>
    </BackScreen>
  );
}
