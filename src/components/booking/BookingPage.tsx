import { spanOf, type Service } from '@hourwell/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { BookingLink } from '@/booking/bookingLink';
import { intentsOfPlan, planBooking, whyDayIsOut } from '@/booking/bookingPlan';
import { createUndoIntents } from '@/booking/bookingUndo';
import { formatDay } from '@/lib/formatDays';
import { formatClockRange, formatDuration, formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useHaptic } from '@/lib/useHaptic';
import { useMoney } from '@/lib/useMoney';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useDesk, useSelection } from '@/stores/useSelection';
import { Button } from '../Button';
import { SelectField } from '../forms/SelectField';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { PractitionerPicker } from '../PractitionerPicker';
import { useAct } from '../sync/useAct';
import { BookingRefusal } from './BookingRefusal';
import { BookingTerms } from './BookingTerms';
import { BookingWarnings } from './BookingWarnings';
import { ClientField } from './ClientField';
import { RepeatField } from './RepeatField';
import { useBookingForm } from './useBookingForm';
import { WhenFields } from './WhenFields';

interface BookingPageProps {
  link: BookingLink;
  services: readonly Service[];
  /** For a client who has had none yet. */
  usualService: Service;
}

export function BookingPage({ link, services, usualService }: BookingPageProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const haptic = useHaptic();
  const formatMoney = useMoney();
  const { branch } = useDesk();
  const setAgendaDay = useSelection((selection) => selection.setDay);
  const scroller = useRef<ScrollView>(null);
  const [tried, setTried] = useState(false);
  const form = useBookingForm(link, services, usualService);
  const leave = useLeaveGuard(form.edited);

  const { wish, planning, client, change } = form;
  const { desk, service, business, now } = planning;
  const search = {
    ...desk,
    durationMin: service.durationMin,
    bufferMinutes: business.bufferMinutes,
    now,
  };
  const dates = planBooking(planning, wish);
  const first = dates[0];
  const refusal = whyDayIsOut(planning, wish.day) ?? first?.refusal ?? null;
  const count = refusal ? 1 : Math.max(1, dates.filter((date) => !date.refusal).length);

  function saveBooking(): void {
    if (form.saved) return;
    if (!client || !first) {
      haptic('refused');
      setTried(true);
      if (!client) scroller.current?.scrollTo({ y: 0 });
      return;
    }
    const when = formatMoment(first.session.start, branch.timezone);
    const isSaved = act(intentsOfPlan(dates), {
      done: t('booking.booked', { when, count }),
      undo: createUndoIntents,
    });
    if (!isSaved) return;
    form.markSaved();
    setAgendaDay(wish.day, spanOf(first.session));
    leave();
  }

  return (
    <Page
      title={t('booking.title')}
      subtitle={dotted(
        formatDay(wish.day),
        first && formatClockRange(first.session, branch.timezone),
        branch.name,
      )}
      scrollRef={scroller}
      footer={
        <>
          {refusal ? (
            <BookingRefusal form={form} search={search} refusal={refusal} />
          ) : (
            <BookingWarnings dates={dates} />
          )}
          {tried && !first && !refusal && <Notice tone="error" text={t('booking.startMissing')} />}
          <Button
            label={t('booking.save', { count })}
            disabled={refusal !== null}
            onPress={saveBooking}
          />
        </>
      }
    >
      <PractitionerPicker look="box" />
      <ClientField
        client={client}
        error={tried && !client ? t('booking.client.missing') : undefined}
        onChange={(clientId) => change({ clientId })}
      />
      <SelectField
        label={t('booking.service')}
        options={services.map(({ id, name, durationMin, price }) => ({
          value: id,
          label: name,
          detail: dotted(formatDuration(durationMin), formatMoney(price)),
        }))}
        value={service.id}
        onChange={(serviceId) => change({ serviceId })}
      />
      <WhenFields form={form} search={search} refusal={refusal} />
      <BookingTerms form={form} />
      <RepeatField form={form} dates={dates} />
    </Page>
  );
}
