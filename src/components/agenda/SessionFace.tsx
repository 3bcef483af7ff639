import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Session } from '@/agenda/dayPlan';
import { formatClockRange } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import type { SyncState } from '@/sync/marks';
import { corner, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MoneyTag, moneyMarkLooks } from '../MoneyTag';
import { StatusBadge } from '../StatusBadge';
import { SyncBadge } from '../sync/SyncMark';
import { Tag } from '../Tag';

/** Any narrower, and a name and a status do not fit on one line. */
const ROOMY_WIDTH = 215;

interface SessionFaceProps {
  session: Session;
  zone: string;
  mark: SyncState;
  width: number;
  slots: number;
}

/** A session's card. The name and the status always show; the rest as there is room. */
export function SessionFace({ session, zone, mark, width, slots }: SessionFaceProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { appointment, clientName, serviceName, money, clash } = session;
  const { status } = appointment;
  const tint = palette.status[status];
  const wide = width / useWindowDimensions().fontScale >= ROOMY_WIDTH;
  const tall = slots > 1;
  const troubled = clash !== null || mark === 'failed';

  const badge = <StatusBadge bare status={status} />;
  const details = (
    <AppText kind="caption" color={tint.text} numberOfLines={1} style={styles.stretching}>
      {dotted(formatClockRange(session, zone), serviceName)}
    </AppText>
  );
  const markIcons = (
    <>
      {clash && <Icon name="warning" size={15} tone="danger" />}
      <SyncBadge compact mark={mark} />
      {money && !wide && (
        <Icon name={moneyMarkLooks[money.kind].icon} size={15} color={tint.text} />
      )}
      {wide && <MoneyTag bare mark={money} />}
    </>
  );

  return (
    <View
      aria-hidden
      style={[
        styles.face,
        { backgroundColor: tint.fill, borderColor: tint.fill },
        (status === 'pending' || session.unplaced) && {
          borderStyle: 'dashed',
          borderColor: tint.mark,
        },
        troubled && { borderColor: palette.tone.error.mark },
        tall ? styles.tall : styles.short,
      ]}
    >
      {status !== 'pending' && <View style={[styles.edge, { backgroundColor: tint.mark }]} />}
      <View style={styles.line}>
        <AppText
          kind="strong"
          color={tint.text}
          numberOfLines={1}
          style={[styles.stretching, !tall && styles.smallName]}
        >
          {clientName}
        </AppText>
        {wide ? badge : !tall && markIcons}
      </View>
      {(wide || slots > 2 || (tall && !troubled && !money && mark === 'synced')) && (
        <View style={styles.line}>
          {details}
          {!tall && markIcons}
        </View>
      )}
      {!wide && badge}
      {tall && (
        <View style={styles.marks}>
          <SyncBadge mark={mark} compact={!wide && (clash !== null || money !== null)} />
          {clash && <Tag tone="error" icon="warning" text={t('agenda.time.clash')} />}
          <MoneyTag bare mark={money} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    overflow: 'hidden',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: corner.sm,
  },
  tall: { gap: 1, paddingTop: 6 },
  short: { justifyContent: 'center' },
  edge: { position: 'absolute', top: -1, bottom: -1, left: -1, width: 5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stretching: { flex: 1 },
  smallName: { fontSize: 14, lineHeight: 18 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingTop: space.xs,
  },
});
