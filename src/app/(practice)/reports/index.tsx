import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';

export default function ReportsRoute(): ReactNode {
  const { t } = useTranslation();
  return <Page title={t('places.reports')} />;
}
