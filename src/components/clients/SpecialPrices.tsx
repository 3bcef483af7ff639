import type { Id, SpecialPrice } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordsOf } from '@/clients/clientRecords';
import { describePriceEnd } from '@/clients/recordWording';
import { useMoney } from '@/lib/useMoney';
import { useToday } from '@/lib/useToday';
import { useRows } from '@/stores/useRows';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SpecialPriceSheet } from './SpecialPriceSheet';

/** A client's special prices with their end dates, and the way to add or change one. */
export function SpecialPrices({ clientId }: { clientId: Id }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const prices = useRows((rows) =>
    recordsOf(rows, clientId)['special-prices'].map((price) => ({
      price,
      service: rows.get('services', price.serviceId),
    })),
  );
  const [editing, setEditing] = useState<{ price?: SpecialPrice } | null>(null);
  return (
    <>
      <RowGroup>
        {prices.map(({ price, service }) => (
          <ListRow
            key={price.id}
            title={service?.name ?? ''}
            value={money(price.amount)}
            detail={describePriceEnd(price, today)}
            onPress={() => setEditing({ price })}
          />
        ))}
        <ListRow
          icon="add"
          title={t('clients.price.add')}
          chevron={false}
          onPress={() => setEditing({})}
        />
      </RowGroup>
      {editing && (
        <SpecialPriceSheet
          clientId={clientId}
          price={editing.price}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
