import type { ReactNode } from 'react';
import { MoveSheet } from '../booking/MoveSheet';
import { PaymentSheet } from '../invoices/PaymentSheet';
import { BookAgainSheet } from './BookAgainSheet';
import { CancelSheet } from './CancelSheet';
import { DeclineSheet } from './DeclineSheet';
import { OtherTimeSheet } from './OtherTimeSheet';
import type { StepSheetProps } from './stepSheetProps';

export interface OpenStep extends Pick<StepSheetProps, 'session'> {
  step: 'decline' | 'otherTime' | 'postpone' | 'cancel' | 'pay' | 'bookAgain';
}

/** The sheet of a step that needs more than a tap. */
export function StepSheet({
  step,
  onPaid,
  ...props
}: OpenStep & StepSheetProps & { onPaid: () => void }): ReactNode {
  const { session, onClose } = props;
  switch (step) {
    case 'decline':
      return <DeclineSheet {...props} />;
    case 'otherTime':
      return <OtherTimeSheet {...props} />;
    case 'cancel':
      return <CancelSheet {...props} />;
    case 'bookAgain':
      return <BookAgainSheet {...props} />;
    case 'postpone':
      return <MoveSheet appointmentId={session.id} onClose={onClose} />;
    case 'pay':
      return (
        <PaymentSheet
          clientId={session.clientId}
          invoiceId={session.invoiceId}
          onClose={onClose}
          onPaid={onPaid}
        />
      );
  }
}
