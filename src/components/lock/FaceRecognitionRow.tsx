import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '@/lib/useAppState';
import type { BiometricSupport } from '@/services/device';
import { useServices } from '@/services/services';
import { LOCKS_AFTER_MINUTES } from '@/stores/lockStore';
import { useCommands } from '@/stores/useCommands';
import { SwitchRow } from '../SwitchRow';
import { showToast } from '../toasts';
import { useLock } from './useLock';

export function FaceRecognitionRow(): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { issue } = useCommands();
  const { enabled, turnOn, turnOff } = useLock((lock) => lock);
  const [support, setSupport] = useState<BiometricSupport>('available');

  useEffect(() => void biometrics.support().then(setSupport), [biometrics]);
  useAppState('active', () => void biometrics.support().then(setSupport));

  async function change(biometricEnabled: boolean): Promise<void> {
    if (biometricEnabled) {
      const result = await turnOn();
      if (result === 'cancelled') return;
      if (result !== 'passed') return showToast({ tone: 'error', text: t('lock.notTurnedOn') });
    } else await turnOff();
    // The account only records the latest choice. Each phone goes by its own.
    issue('changeSettings', { biometricEnabled });
  }

  return (
    <SwitchRow
      icon="scan-outline"
      title={t('lock.title')}
      detail={t(`lock.support.${support}`, { count: LOCKS_AFTER_MINUTES })}
      value={enabled}
      // Someone whose sensor has stopped working must still be able to turn it off.
      disabled={support !== 'available' && !enabled}
      onChange={(wanted) =>
        void change(wanted).catch(() => showToast({ tone: 'error', text: t('lock.notSaved') }))
      }
    />
  );
}
