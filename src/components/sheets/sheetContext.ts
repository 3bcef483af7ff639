import { createContext } from 'react';
import type { SheetProps } from './sheetStack';

interface SheetFrame extends Pick<SheetProps, 'title' | 'subtitle' | 'footer'> {
  onTop: boolean;
  askToClose: () => void;
  onHeaderHeight: (height: number) => void;
  onFooterHeight: (height: number) => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetFrame | null>(null);
