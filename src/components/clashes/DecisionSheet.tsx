import {
  deskOf,
  proposeTimes,
  toInstant,
  type Appointment,
  type Instant,
  type RowReader,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision } from '@/clashes/decisions';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useNow } from '@/lib/useNow';
import { useBusiness } from '@/stores/useRows';
import { TimeSheet } from '../booking/TimeSheet';
import { ChoiceRow } from '../ChoiceRow';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../sheets/Sheet';

interface DecisionSheetProps {
  booking: Appointment;
  decision: Decision | undefined;
  /** The calendar after the change and the other decisions. */
  rows: RowReader;
  /** Null keeps the booking. */
  onDecide: (decision: Decision | null) => void;
  onClose: () => void;
}

export function DecisionSheet({
  booking,
  decision,
  rows,
  onDecide,
  onClose,
}: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const moveTo = (start: Instant): void => onDecide({ booking, kind: 'move', start });

  if (picking) {
    return (
      <TimeSheet
        session={booking}
        plannedRows={rows}
        title={t('clashes.menu.pick')}
        confirmLabel={t('timePicker.useTime')}
        onPick={moveTo}
        onClose={onClose}
      />
    );
  }

  const zone = deskOf(rows, booking).branch.timezone;
  const proposal = proposeTimes(rows, [booking], business, now).get(booking.id);
  const offer = decision?.kind === 'move' ? decision.start : proposal && toInstant(proposal.start);
  const isRequest = booking.status === 'pending';
  return (
    <Sheet
      title={rows.get('clients', booking.clientId)?.name ?? ''}
      subtitle={dotted(
        formatMoment(booking.start, zone),
        rows.get('services', booking.serviceId)?.name,
        rows.get('branches', booking.branchId)?.name,
      )}
      onClose={onClose}
    >
      <RowGroup bare>
        <ChoiceRow
          role="radio"
          icon="alert-circle-outline"
          title={t('clashes.menu.keep')}
          detail={t('clashes.menu.keepDetail')}
          checked={!decision}
          onPress={() => onDecide(null)}
        />
        {offer ? (
          <ChoiceRow
            role="radio"
            icon="arrow-forward"
            title={t('clashes.menu.move', { when: formatMoment(offer, zone) })}
            checked={decision?.kind === 'move'}
            onPress={() => moveTo(offer)}
          />
        ) : null}
        <ListRow
          icon="time-outline"
          title={t('clashes.menu.pick')}
          onPress={() => setPicking(true)}
        />
        <ChoiceRow
          role="radio"
          icon="close-circle-outline"
          danger
          title={t(isRequest ? 'clashes.menu.decline' : 'clashes.menu.cancel')}
          detail={isRequest ? t('clashes.declineIsFinal') : undefined}
          checked={decision?.kind === 'cancel'}
          onPress={() => onDecide({ booking, kind: 'cancel' })}
        />
      </RowGroup>
    </Sheet>
  );
}
