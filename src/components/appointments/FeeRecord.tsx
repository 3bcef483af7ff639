import type { Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { describeRecord } from '@/appointments/sessionWording';
import { useRows } from '@/stores/useRows';
import { Notice } from '../Notice';

/** The client's record, for whoever decides on the fee of a missed session. */
export function FeeRecord({ session }: { session: Appointment }): ReactNode {
  const record = useRows((rows) => describeRecord(rows, session));
  return <Notice tone="neutral" icon="person-outline" text={record} />;
}
