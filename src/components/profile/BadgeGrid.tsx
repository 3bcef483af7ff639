import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';
import { corner, paletteStyles } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, isIconName } from '../Icon';
import { Touchable } from '../Touchable';
import { BadgeTooltip } from './BadgeTooltip';

const COLUMNS = 4;
const COLUMN_PERCENT = 100 / COLUMNS;
const TOOLTIP_MS = 5000;

export function BadgeGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const badges = useRows((rows) =>
    rows.where('badges', 'practitionerId', account.id).sort((a, b) => a.name.localeCompare(b.name)),
  );
  const [namedId, setNamedId] = useState<string | null>(null);

  useEffect(() => {
    if (namedId === null) return undefined;
    const timer = setTimeout(() => setNamedId(null), TOOLTIP_MS);
    return () => clearTimeout(timer);
  }, [namedId]);

  const lines = Array.from({ length: Math.ceil(badges.length / COLUMNS) }, (_, line) =>
    badges.slice(line * COLUMNS, (line + 1) * COLUMNS),
  );
  return (
    <Card>
      {badges.length === 0 && <AppText tone="soft">{t('profile.badges.none')}</AppText>}
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          {line.map(({ id, name, iconKey }) => (
            <View key={id} style={styles.cell}>
              <Touchable
                label={name}
                onPress={() => setNamedId(id === namedId ? null : id)}
                style={[styles.medal, id === namedId && styles.named]}
              >
                <Icon name={isIconName(iconKey) ? iconKey : 'ribbon'} size={26} tone="accent" />
              </Touchable>
            </View>
          ))}
          {line.map(
            ({ id, name }, column) =>
              id === namedId && (
                <BadgeTooltip key={id} text={name} across={(column + 0.5) * COLUMN_PERCENT} />
              ),
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: { flexDirection: 'row' },
  cell: { width: `${COLUMN_PERCENT}%`, alignItems: 'center' },
  medal: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.wash,
    borderRadius: corner.pill,
    backgroundColor: palette.wash,
  },
  named: { borderColor: palette.accent },
}));
