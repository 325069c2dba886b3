import type { ReactElement } from 'react';

import { MenuGroup, MenuRow, type MenuRowProps } from '../controls/menu';
import { Sheet, type SheetProps } from './sheet';

/** Closes before it acts, so an action can open the next sheet. */
export function ActionSheet({
  actions,
  ...sheet
}: SheetProps & { actions: MenuRowProps[] }): ReactElement {
  return (
    <Sheet {...sheet}>
      <MenuGroup>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
