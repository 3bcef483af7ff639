import { space } from '@/theme/measures';

const MIN_WIDTH = 240;
const MAX_HEIGHT = 360;
const GAP = 6;
/** Clears the tallest status bar. */
const TOP_MARGIN = 64;

interface Size {
  width: number;
  height: number;
}

export interface ButtonFrame extends Size {
  x: number;
  y: number;
}

type MenuPlacement = { left: number; width: number; maxHeight: number } & (
  { top: number } | { bottom: number }
);

/** The absolute position of a dropdown's list: inside the window, and above the keyboard. */
export function placeMenu(button: ButtonFrame, window: Size, keyboardTop?: number): MenuPlacement {
  const width = Math.min(Math.max(button.width, MIN_WIDTH), window.width - 2 * space.lg);
  const left = Math.max(space.lg, Math.min(button.x, window.width - space.lg - width));
  const belowButton = button.y + button.height + GAP;

  if (keyboardTop !== undefined) {
    // The list covers its button rather than lose rows. A landscape phone has no tall status bar.
    const minTop = window.width > window.height ? space.xl : TOP_MARGIN;
    const maxBottom = keyboardTop - GAP;
    const top = Math.max(minTop, Math.min(belowButton, maxBottom - MAX_HEIGHT));
    return { left, width, top, maxHeight: Math.min(MAX_HEIGHT, maxBottom - top) };
  }

  const heightBelow = Math.min(MAX_HEIGHT, window.height - belowButton - space.xxl);
  const heightAbove = Math.min(MAX_HEIGHT, button.y - GAP - TOP_MARGIN);
  return heightBelow >= heightAbove
    ? { left, width, top: belowButton, maxHeight: heightBelow }
    : { left, width, bottom: window.height - button.y + GAP, maxHeight: heightAbove };
}
