import type { HapticCue } from '@/services/device';

// On a phone, a lifted block keeps the finger to itself. A browser would start to scroll and
// cancel the drag, so scrolling is held off from the lift cue until the next touch.
let lifted = false;

window.addEventListener('touchstart', () => (lifted = false), { capture: true });
window.addEventListener(
  'touchmove',
  (event) => {
    if (lifted && event.cancelable) event.preventDefault();
  },
  { capture: true, passive: false },
);

export function haptic(cue: HapticCue): void {
  if (cue === 'lift') lifted = true;
}
