import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { placeOf, type TabRoute } from './routes';

const icons = {
  requests: 'file-tray',
  'clients/index': 'people',
  billing: 'receipt',
  'reports/index': 'pie-chart',
} as const satisfies Record<TabRoute, string>;

interface BarTabProps {
  route: TabRoute;
  selected: boolean;
  waiting: number;
  onPress: () => void;
}

export function BarTab({ route, selected, waiting, onPress }: BarTabProps): ReactNode {
  const { t } = useTranslation();
  const place = t(`places.${placeOf(route)}`);
  const tone = selected ? 'accent' : 'soft';
  return (
    <Touchable
      // iOS has no trait for `tab`, so VoiceOver would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      label={waiting > 0 ? t('shell.waiting', { place, count: waiting }) : place}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Icon name={selected ? icons[route] : `${icons[route]}-outline`} size={23} tone={tone} />
        <CountBadge count={waiting} style={styles.count} />
      </View>
      <AppText kind="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.25}>
        {place}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  count: { position: 'absolute', top: -4, left: '50%', marginLeft: 5 },
});
