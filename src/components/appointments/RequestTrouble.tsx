import { searchFor, toInstant, type Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { troubleWith } from '@/appointments/steps';
import { suggestedTimes } from '@/booking/slots';
import { describeRefusal } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Cluster } from '../Cluster';
import { Notice } from '../Notice';
import { useAcceptAt } from './useAcceptAt';
import { useSessionNames } from './useSessionNames';
import { useSituation } from './useSituation';

const OFFERS = 2;

/** Says why a request cannot have its time, and offers the nearest free ones. */
export function RequestTrouble({ request }: { request: Appointment }): ReactNode {
  const { t } = useTranslation();
  const acceptAt = useAcceptAt(request);
  const { zone } = useSessionNames(request);
  const trouble = useSituation((situation) => troubleWith(situation, request));
  const offers = useSituation(({ rows, business, now }) =>
    trouble
      ? suggestedTimes(
          rows,
          searchFor(rows, request, business, now),
          Date.parse(request.start),
          OFFERS,
        )
      : [],
  );
  if (!trouble) return null;
  return (
    <>
      <Notice tone="warning" text={describeRefusal(trouble)} />
      {offers.length > 0 && (
        <>
          <AppText kind="caption" tone="soft">
            {t('requests.acceptAt')}
          </AppText>
          <Cluster>
            {offers.map(({ start }) => (
              <Chip
                key={start}
                label={formatMoment(start, zone)}
                spokenLabel={t('requests.acceptFor', { when: formatMoment(start, zone) })}
                onPress={() => acceptAt(toInstant(start))}
              />
            ))}
          </Cluster>
        </>
      )}
    </>
  );
}
