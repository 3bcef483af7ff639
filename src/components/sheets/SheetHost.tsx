import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { Covered } from '../Covered';
import { ToastOutlet } from '../ToastOutlet';
import { PressLockContext } from '../Touchable';
import { SheetPanel } from './SheetPanel';
import { useSheetStack } from './sheetStack';

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const locked = use(PressLockContext);
  const sheets = useSheetStack((stack) => stack.sheets);
  const open = sheets.filter(({ leaving }) => !leaving);
  const topmost = open.at(-1);
  return (
    <>
      <Covered covered={open.some(({ props }) => !props.modeless)}>{children}</Covered>
      {sheets.map((sheet) => (
        <PressLockContext key={sheet.id} value={locked || sheet.leaving}>
          <SheetPanel sheet={sheet.props} leaving={sheet.leaving} onTop={sheet === topmost} />
        </PressLockContext>
      ))}
      {topmost && <ToastOutlet onlyNew style={{ top: insets.top + space.sm }} />}
    </>
  );
}
