import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/lib/useAndroidBack';
import { corner, paletteStyles, space, timing } from '@/theme';
import { confirmDiscard } from '../dialogs/confirmDiscard';
import { SheetContext } from './sheetContext';
import { SheetFooter, SheetHeader } from './SheetEdges';
import type { SheetProps } from './sheetStack';

const WIDEST = 560;

interface SheetPanelProps {
  sheet: SheetProps;
  leaving: boolean;
  onTop: boolean;
}

export function SheetPanel({ sheet, leaving, onTop }: SheetPanelProps): ReactNode {
  const { title, subtitle, footer, edited, modeless, onClose, onHeight, children } = sheet;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const panel = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const topInset = insets.top + space.xl;
  const height = Math.min(headerHeight + contentHeight, window.height - topInset);
  const dimness = useSharedValue(0);
  const dimmed = useAnimatedStyle(() => ({ opacity: dimness.get() }));

  function askToClose(): void {
    if (edited) void confirmDiscard().then((discard) => discard && onClose());
    else onClose();
  }

  useAndroidBack(onTop ? askToClose : undefined);
  useEffect(() => {
    dimness.set(withTiming(leaving ? 0 : 1, timing.travel));
    if (leaving) panel.current?.forceClose();
  }, [leaving, dimness]);

  const reportHeight = useEffectEvent((covered: number) => onHeight?.(covered));
  const measured = headerHeight > 0 && contentHeight > 0;
  useEffect(() => {
    if (measured) reportHeight(height);
  }, [measured, height]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={onTop && !modeless}
      aria-hidden={!onTop}
      onAccessibilityEscape={askToClose}
      // A flattened view would never receive VoiceOver's escape gesture.
      collapsable={false}
      style={styles.layer}
    >
      {!modeless && (
        <Animated.View style={[styles.scrim, leaving && styles.untouchable, dimmed]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={askToClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
      <SheetContext
        value={{
          title,
          subtitle,
          footer,
          onTop,
          askToClose,
          onHeaderHeight: setHeaderHeight,
          onFooterHeight: setFooterHeight,
        }}
      >
        <BottomSheet
          ref={panel}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={timing.travel}
          topInset={topInset}
          enablePanDownToClose={!edited}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          // Only the header drags, so that wheels and sideways lists inside keep their touches.
          enableContentPanningGesture={false}
          activeOffsetY={[-space.sm, space.sm]}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={SheetHeader}
          footerComponent={SheetFooter}
          onClose={leaving ? undefined : onClose}
          style={[styles.panel, { marginHorizontal: Math.max(0, (window.width - WIDEST) / 2) }]}
        >
          <BottomSheetScrollView
            onContentSizeChange={(_, tall) => setContentHeight(tall)}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <View
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + space.xs : insets.bottom + space.lg },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  panel: {
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.line}, 0 -4px 24px rgba(0, 0, 0, 0.12)`,
  },
}));
