import type { HistoryEntry } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeEntry } from '@/appointments/sessionWording';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useMe, useRow } from '@/stores/useRows';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';

/** Every change to an appointment, newest first. */
export function History({ entries, zone }: { entries: HistoryEntry[]; zone: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('tracking.history.title')} />
      <Card>
        <View role="list" aria-label={t('tracking.history.title')}>
          {entries
            .map((entry, index) => (
              <Entry key={index} entry={entry} zone={zone} oldest={index === 0} />
            ))
            .reverse()}
        </View>
      </Card>
    </>
  );
}

function Entry({
  entry,
  zone,
  oldest,
}: {
  entry: HistoryEntry;
  zone: string;
  oldest: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { by, at, from, to, reason } = entry;
  const { mark } = usePalette().status[to];
  const me = useMe();
  const actor = useRow('practitioners', by);
  const who = by === me.id ? t('common.you') : (actor?.name ?? t('tracking.history.client'));
  const change =
    from &&
    from !== to &&
    t('tracking.history.change', { from: t(`status.${from}`), to: t(`status.${to}`) });
  return (
    <View role="listitem" accessible style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: mark }]} />
        {!oldest && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !oldest && styles.spaced]}>
        <AppText>{describeEntry(entry, zone)}</AppText>
        {reason ? (
          <AppText kind="caption">{t('tracking.history.reason', { reason })}</AppText>
        ) : null}
        <AppText kind="caption" tone="soft">
          {dotted(who, formatMoment(at, zone, 'date'), change)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
  thread: { flex: 1, width: 2, backgroundColor: palette.line },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md },
}));
