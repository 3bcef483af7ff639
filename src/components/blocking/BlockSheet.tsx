import { dayAt, daysOfSpan, type Day } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeRepeat } from '@/agenda/draftWording';
import { hasEntries, type GridStore } from '@/agenda/gridStore';
import {
  daysOfDraft,
  readDraft,
  type DraftReading,
  type Offer,
  type TimeDraft,
} from '@/agenda/timeDraft';
import { formatDay, formatDayRange } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import { useBusiness, useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { SelectField } from '../forms/SelectField';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Segments } from '../Segments';
import { Sheet } from '../sheets/Sheet';
import { DraftFooter } from './DraftFooter';
import { LabelChoice } from './LabelChoice';
import { RangeFields } from './RangeFields';
import { RepeatField } from './RepeatField';

const offersInOrder: Offer[] = ['block', 'free', 'open', 'close'];

interface BlockSheetProps {
  store: GridStore;
  day: Day;
  onHeight: (height: number) => void;
}

/** Offers what fits the selected time. The grid stays usable above it, handles and all. */
export function BlockSheet(props: BlockSheetProps): ReactNode {
  const draft = useStore(props.store, (state) => state.draft);
  return draft && <DraftSheet draft={draft} {...props} />;
}

function useHeading(
  draft: TimeDraft,
  { change, subject, repeating }: DraftReading,
): { title: string; subtitle?: string } {
  const { t } = useTranslation();
  const { weekStartsOn } = useBusiness();
  const days = daysOfSpan(draft.span, useDesk().branch.timezone);
  if (!subject)
    return { title: days.from === days.to ? formatDay(days.from) : formatDayRange(days) };
  if (change === 'edit') {
    const scope = t(`blocking.scope.${draft.following ? 'following' : 'one'}`);
    return {
      title: t(`blocking.editing.${subject.kind}`),
      subtitle: repeating ? scope : undefined,
    };
  }
  return {
    title: dotted(
      t(`agenda.time.${subject.kind === 'blocked' ? 'blocked' : 'opened'}`),
      subject.label,
    ),
    subtitle: repeating ? describeRepeat(repeating.repeat, days.from, weekStartsOn) : undefined,
  };
}

function DraftSheet({
  store,
  day,
  draft,
  onHeight,
}: BlockSheetProps & { draft: TimeDraft }): ReactNode {
  const { t } = useTranslation();
  const { desk, branch, branches } = useDesk();
  const { weekStartsOn } = useBusiness();
  const { revise, deselect } = store.getState();
  const label = useStore(store, (state) => state.label);
  const edited = useStore(store, hasEntries);
  const reading = useRows((rows) => readDraft(rows, desk, draft));
  const heading = useHeading(draft, reading);
  const { offers, change, allBranches } = reading;
  const zone = branch.timezone;
  const takesBranch = reading.takesBranch && branches.length > 1;

  return (
    <Sheet
      modeless
      {...heading}
      edited={edited}
      onClose={deselect}
      onHeight={onHeight}
      footer={
        <DraftFooter
          store={store}
          draft={draft}
          reading={reading}
          days={daysOfDraft(draft, reading, zone, weekStartsOn)}
        />
      }
    >
      {change !== 'edit' && offers.length > 1 && (
        <Segments
          label={t('blocking.change')}
          options={offersInOrder
            .filter((offer) => offers.includes(offer))
            .map((value) => ({ value, label: t(`blocking.changes.${value}`) }))}
          value={change}
          onChange={(chosen) => revise({ change: chosen, following: null })}
        />
      )}
      {change === 'open' && offers[0] === 'open' && (
        <Notice
          tone="neutral"
          text={t('blocking.outside')}
          action={{
            label: t('blocking.editHours'),
            onPress: () => {
              if (!edited) deselect();
              router.navigate('/working-hours');
            },
          }}
        />
      )}
      {reading.takesLabel && (
        <LabelChoice
          key={change}
          value={label}
          onChange={(text) => store.setState({ label: text })}
        />
      )}
      <RangeFields day={day} zone={zone} value={draft.span} onChange={(span) => revise({ span })} />
      {(reading.takesRepeat || takesBranch) && (
        <RowGroup bare>
          {reading.takesRepeat && (
            <RepeatField
              first={dayAt(draft.span.start, zone)}
              value={draft.repeat}
              onChange={(repeat) => revise({ repeat })}
            />
          )}
          {takesBranch && (
            <SelectField
              look="row"
              icon="business-outline"
              label={t('blocking.where')}
              options={[
                { value: 'all', label: t('blocking.allBranches') },
                { value: 'one', label: t('blocking.onlyBranch', { branch: branch.name }) },
              ]}
              value={allBranches ? 'all' : 'one'}
              onChange={(reach) => revise({ allBranches: reach === 'all' })}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
