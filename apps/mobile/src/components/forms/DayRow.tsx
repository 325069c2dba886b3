import { MenuRow } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { formatDate } from '@/services/locale';
import { useServices, type DatePickerProps } from '@/services/services';

export function DayRow(props: Omit<DatePickerProps, 'onClose'>): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        label={props.title}
        value={formatDate(props.value)}
        opens
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
