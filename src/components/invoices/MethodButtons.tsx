import { paymentMethods, type PaymentMethod } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { methodIcons } from './methodIcons';

const NARROWEST = 80;

export function MethodButtons({
  onChoose,
}: {
  onChoose: (method: PaymentMethod) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Cluster>
      {paymentMethods.map((method) => (
        <Touchable
          key={method}
          label={t(`method.${method}`)}
          onPress={() => onChoose(method)}
          style={[styles.method, { flexBasis: NARROWEST * fontScale }]}
        >
          <Icon name={methodIcons[method]} size={24} tone="onAccent" />
          <AppText kind="strong" tone="onAccent">
            {t(`method.${method}`)}
          </AppText>
        </Touchable>
      ))}
    </Cluster>
  );
}

const useStyles = paletteStyles((palette) => ({
  method: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.lg,
    backgroundColor: palette.accent,
  },
}));
