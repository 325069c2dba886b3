import { toDay } from '@cratefold/contracts';
import { colors } from '@cratefold/theme';
import { Button, Sheet, Stack } from '@cratefold/ui';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './services';

function AndroidDialog({ value, onChange, onClose }: DatePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseISO(value),
      maximumDate: new Date(),
      onDismiss: onClose,
      onValueChange: (_, date) => {
        onClose();
        onChange(toDay(date));
      },
    }),
  );
  useEffect(() => open(), []);
  return null;
}

function IosCalendar({ title, value, onChange, onClose }: DatePickerProps): ReactElement {
  const [now] = useState(() => new Date());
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

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDialog : IosCalendar;
