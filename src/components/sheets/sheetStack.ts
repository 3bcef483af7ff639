import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must stop rendering the sheet. */
  onClose: () => void;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Closing then asks before it discards what was entered. */
  edited?: boolean;
  /** Leaves the page behind it undimmed and usable. */
  modeless?: boolean;
  /** Tells how much of the window the sheet covers, whenever that changes. */
  onHeight?: (height: number) => void;
  children?: ReactNode;
}

export interface StackedSheet {
  id: string;
  props: SheetProps;
  /** Its owner has let go of it, and it is sliding away. */
  leaving: boolean;
}

const SLIDE_AWAY_MS = 240;

export const useSheetStack = create<{ sheets: StackedSheet[] }>(() => ({ sheets: [] }));

export function useAnySheetOpen(): boolean {
  return useSheetStack(({ sheets }) => sheets.some(({ leaving }) => !leaving));
}

function change(update: (sheets: StackedSheet[]) => StackedSheet[]): void {
  useSheetStack.setState(({ sheets }) => ({ sheets: update(sheets) }));
}

/** Puts a new sheet on top, or redraws a known one where it is. */
export function placeSheet(id: string, props: SheetProps): void {
  const placed = { id, props, leaving: false };
  change((sheets) =>
    sheets.some((sheet) => sheet.id === id)
      ? sheets.map((sheet) => (sheet.id === id ? placed : sheet))
      : [...sheets, placed],
  );
}

export function withdrawSheet(id: string): void {
  change((sheets) =>
    sheets.map((sheet) => (sheet.id === id ? { ...sheet, leaving: true } : sheet)),
  );
  setTimeout(
    () => change((sheets) => sheets.filter((sheet) => sheet.id !== id || !sheet.leaving)),
    SLIDE_AWAY_MS,
  );
}
