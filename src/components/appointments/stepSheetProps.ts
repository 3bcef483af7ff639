import type { Appointment } from '@hourwell/core';

export interface StepSheetProps {
  /** As it was when the sheet opened, so that a change made meanwhile is noticed and stands. */
  session: Appointment;
  onClose: () => void;
}
