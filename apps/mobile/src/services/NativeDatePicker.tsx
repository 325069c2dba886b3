import { toDay } from '@cratefold/contracts';
import { colors } from '@cratefold/theme';
import { Button, Sheet, Stack } from '@cratefold/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './services';

/** Android's picker is a dialog of its own. iOS's is a calendar that needs a sheet around it. */
export function NativeDatePicker({
  title,
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const [now] = useState(() => new Date());

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={parseISO(value)}
        maximumDate={now}
        onDismiss={onClose}
        onValueChange={(_, date) => {
          onClose();
          onChange(toDay(date));
        }}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack centered>
        <DateTimePicker
          value={parseISO(value)}
          maximumDate={now}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
          onValueChange={(_, date) => onChange(toDay(date))}
        />
      </Stack>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
