import type { Report, ReportFilter } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rangeName } from '@/reports/wording';
import type { ServerRead } from '@/stores/useServerRead';
import { IconButton } from '../IconButton';
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet';
import { useSharing } from './useSharing';

const spreadsheets = [
  { figure: 'earned', icon: 'cash-outline' },
  { figure: 'billed', icon: 'receipt-outline' },
  { figure: 'appointments', icon: 'calendar-outline' },
] as const;

export function ShareButton({
  filter,
  read,
}: {
  filter: ReportFilter;
  read: ServerRead<Report>;
}): ReactNode {
  const { t } = useTranslation();
  const { busy, sharePdf, shareCsv } = useSharing(filter);
  const [choosing, setChoosing] = useState(false);
  const { body, readAt } = read;
  const offline = read.status === 'offline';
  const csvItems = spreadsheets.map(({ figure, icon }): MenuItem => ({
    icon,
    label: t(`reports.share.${figure}`),
    detail: offline ? t('reports.share.needsConnection') : t(`reports.share.${figure}Detail`),
    disabled: offline,
    onPress: () => shareCsv({ figure }),
  }));

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('reports.share.title')}
        disabled={busy || !body}
        onPress={() => setChoosing(true)}
      />
      {choosing && body && readAt !== null && (
        <MenuSheet
          title={t('reports.share.title')}
          subtitle={rangeName(filter)}
          onClose={() => setChoosing(false)}
          items={[
            {
              icon: 'document-text-outline',
              label: t('reports.share.pdf'),
              detail: t('reports.share.pdfDetail'),
              onPress: () => sharePdf(body, readAt),
            },
            ...csvItems,
          ]}
        />
      )}
    </>
  );
}
