import type { ReactNode } from 'react';
import type { Action } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';
import type { SheetProps } from './sheetStack';

export interface MenuItem extends Action {
  icon: IconName;
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> {
  items: readonly MenuItem[];
}

/** Closes itself, then runs the chosen item. */
export function MenuSheet({ items, children, ...sheet }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {children}
      <RowGroup bare>
        {items.map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            title={label}
            chevron={false}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            {...row}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
