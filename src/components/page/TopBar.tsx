import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WayBack } from '@/navigation/useWayBack';
import { TOUCH_TARGET, paletteStyles, readingColumn, space } from '@/theme';
import { Appear } from '../Appear';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const TOP_BAR_HEIGHT = 60;
const BAR_TEXT_SCALE = 1.4;

interface TopBarProps {
  title: string;
  /** The large title has scrolled away, so the bar shows it small. */
  collapsed: boolean;
  back: WayBack | null;
  actions: ReactNode;
  onActionsWidth: (width: number) => void;
}

export function TopBar({
  title,
  collapsed,
  back,
  actions,
  onActionsWidth,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, back && styles.opaque]}>
      {collapsed && <Appear style={[styles.ground, styles.opaque]} />}
      <View style={styles.line}>
        {back && (
          <Touchable
            label={t('shell.backTo', { place: back.name })}
            onPress={back.go}
            style={styles.back}
          >
            <Icon name="chevron-back" size={22} tone="accent" />
            {!collapsed && (
              <AppText
                kind="strong"
                tone="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {back.name}
              </AppText>
            )}
          </Touchable>
        )}
        {collapsed && (
          <Appear aria-hidden rise={space.sm} style={styles.title}>
            <AppText kind="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {title}
            </AppText>
          </Appear>
        )}
        <View
          onLayout={({ nativeEvent }) => onActionsWidth(nativeEvent.layout.width)}
          style={styles.actions}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: palette.page },
  ground: { position: 'absolute', inset: 0, borderBottomWidth: 1, borderColor: palette.line },
  line: {
    ...readingColumn,
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  back: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: -space.md,
    paddingHorizontal: 6,
  },
  title: { flex: 1, paddingRight: space.sm },
  actions: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
