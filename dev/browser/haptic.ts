import type { HapticCue } from '@/services/device';

// On a phone, a lifted block keeps the finger to itself. A browser would start to scroll and
// cancel the drag, or click where the finger lets go, so both are held off from the lift cue
// until the next touch.
let lifted = false;

window.addEventListener('touchstart', () => (lifted = false), { capture: true });
for (const type of ['touchmove', 'touchend']) {
  window.addEventListener(
    type,
    (event) => {
      if (lifted && event.cancelable) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}

export function haptic(cue: HapticCue): void {
  if (cue === 'lift') lifted = true;
}
