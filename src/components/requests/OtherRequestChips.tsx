import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsOf } from '@/appointments/followUps';
import { useMe, useRows } from '@/stores/useRows';
import { useDesk, useSelection } from '@/stores/useSelection';
import { Chip } from '../Chip';

/** For a manager: one chip per unselected practitioner who has pending requests. */
export function OtherRequestChips(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { practitioner: selectedPractitioner, practitioners } = useDesk();
  const choosePractitioner = useSelection((selection) => selection.choosePractitioner);
  const requestCounts = useRows((rows) =>
    practitioners.map(({ id, name }) => ({ id, name, count: requestsOf(rows, id).length })),
  );

  return requestCounts
    .filter(({ id, count }) => count > 0 && id !== selectedPractitioner.id)
    .map(({ id, name, count }) => (
      <Chip
        key={id}
        icon="hourglass-outline"
        label={t(id === me.id ? 'requests.forYou' : 'requests.forColleague', { count, name })}
        onPress={() => choosePractitioner(id)}
      />
    ));
}
