import { moneyMarkOf, type Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRows } from '@/stores/useRows';
import { usePalette } from '@/theme';
import { Card } from '../Card';
import { Cluster } from '../Cluster';
import { MoneyTag } from '../MoneyTag';
import { Tag } from '../Tag';
import { StatusTracker } from './StatusTracker';

/** The tracker, with how the session ended and where its money stands. */
export function StandingCard({ session }: { session: Appointment }): ReactNode {
  const { t } = useTranslation();
  const tint = usePalette().status[session.status];
  const mark = useRows((rows) => moneyMarkOf(rows, session));
  return (
    <Card>
      <StatusTracker appointment={session} />
      {(session.ending ?? mark) && (
        <Cluster style={styles.marks}>
          {session.ending && <Tag tone={tint} text={t(`tracking.endings.${session.ending}`)} />}
          <MoneyTag mark={mark} />
        </Cluster>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ marks: { justifyContent: 'center' } });
