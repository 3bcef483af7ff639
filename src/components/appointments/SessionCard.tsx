import type { Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Card } from '../Card';
import { AppointmentRow } from './AppointmentRow';
import { RequestTrouble } from './RequestTrouble';
import { StepButtons } from './StepButtons';
import type { TakeStep } from './useSessionFlow';
import { useSessionNames } from './useSessionNames';

interface SessionCardProps {
  session: Appointment;
  take: TakeStep;
  /** Goes above the buttons. */
  children?: ReactNode;
}

/** A session in a list of things to do, with the buttons for its next step. */
export function SessionCard({ session, take, children }: SessionCardProps): ReactNode {
  const { client } = useSessionNames(session);
  return (
    <Card style={styles.card}>
      <AppointmentRow appointment={session} />
      <View style={styles.steps}>
        {children}
        {session.status === 'pending' && <RequestTrouble request={session} />}
        <StepButtons session={session} take={take} listedAs={client} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  steps: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
