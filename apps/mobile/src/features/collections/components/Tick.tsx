import { Icon } from '@cratefold/ui';
import type { ReactElement } from 'react';

export function Tick({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <Icon
      name={isOn ? 'checkmark-circle' : 'add-circle-outline'}
      size={28}
      color={isOn ? 'accent' : 'secondary'}
    />
  );
}
