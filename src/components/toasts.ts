import { create } from 'zustand';
import type { Action } from './Button';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;

export interface Toast {
  text: string;
  tone?: 'success' | 'error';
  action?: Action;
}

export const useToast = create<{ toast: Toast | null; serial: number }>(() => ({
  toast: null,
  serial: 0,
}));

const useToastLayout = create<{ height: number }>(() => ({ height: 0 }));

export function setToastHeight(height: number): void {
  useToastLayout.setState({ height });
}

/** The height of the visible toast, or 0 if there is none. */
export function useToastHeight(): number {
  const isVisible = useToast(({ toast }) => toast !== null);
  return useToastLayout(({ height }) => (isVisible ? height : 0));
}

let expiry: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(expiry);
  useToast.setState({ toast: null });
}

/** Replaces the toast on screen, so that Undo always means the latest change. */
export function showToast(toast: Toast): void {
  clearTimeout(expiry);
  expiry = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}
