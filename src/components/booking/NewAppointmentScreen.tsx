import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bookingLinkSchema } from '@/booking/bookingLink';
import { bookableServices, usualService } from '@/booking/habits';
import { useNow } from '@/lib/useNow';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { Page } from '../Page';
import { EmptyState } from '../States';
import { BookingPage } from './BookingPage';

export function NewAppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const link = bookingLinkSchema.parse(useLocalSearchParams());
  const { practitioner } = useDesk();
  const now = useNow();
  const services = useRows((rows) => bookableServices(rows, practitioner.businessId));
  const usual = useRows((rows) => usualService(rows, services, practitioner.id, now));

  if (usual) return <BookingPage link={link} services={services} usualService={usual} />;
  return (
    <Page title={t('booking.title')}>
      <EmptyState
        icon="pricetags-outline"
        title={t('booking.noServices.title')}
        text={t('booking.noServices.text')}
      />
    </Page>
  );
}
