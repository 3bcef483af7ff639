import { space } from '@/theme/measures';

const NARROWEST = 240;
const TALLEST = 360;
const TALLEST_STATUS_BAR = 64;

interface Size {
  width: number;
  height: number;
}

export interface MenuPlacement {
  side: 'top' | 'bottom';
  left: number;
  width: number;
  maxHeight: number;
}

/** Where a dropdown's list goes so that it stays inside the window. */
export function placeMenu(button: Size & { x: number; y: number }, window: Size): MenuPlacement {
  const width = Math.min(Math.max(button.width, NARROWEST), window.width - 2 * space.lg);
  const left = Math.max(space.lg, Math.min(button.x, window.width - space.lg - width));
  const below = window.height - button.y - button.height;
  const side = below >= TALLEST || below >= button.y ? 'bottom' : 'top';
  const room = side === 'bottom' ? below - space.xxl : button.y - TALLEST_STATUS_BAR;
  return { side, left, width, maxHeight: Math.min(TALLEST, room) };
}
