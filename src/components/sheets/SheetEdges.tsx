import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReaderFocus } from '@/lib/useScreenReaderFocus';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SheetContext } from './sheetContext';

// The library takes these as component types and would remount a new one on every render,
// so they read what to show from a context.

export function SheetHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = use(SheetContext);
  const titleRef = useScreenReaderFocus(frame?.onTop);
  if (!frame) return null;
  return (
    <View onLayout={({ nativeEvent }) => frame.onHeaderHeight(nativeEvent.layout.height)}>
      <View style={styles.grip} />
      <View style={styles.header}>
        <View ref={titleRef} accessible style={styles.titles}>
          <AppText
            role="heading"
            aria-level={2}
            kind="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {frame.title}
          </AppText>
          {frame.subtitle ? (
            <AppText kind="caption" tone="soft" numberOfLines={3}>
              {frame.subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          kind="plain"
          icon="close"
          label={t('common.close')}
          onPress={frame.askToClose}
        />
      </View>
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const frame = use(SheetContext);
  if (!frame?.footer) return null;
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={({ nativeEvent }) => frame.onFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom + space.lg }]}
      >
        {frame.footer}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = paletteStyles((palette) => ({
  grip: {
    width: 36,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.line,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  titles: { flex: 1, paddingVertical: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: palette.card,
  },
}));
