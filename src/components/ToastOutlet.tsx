import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { PaletteContext, corner, darkPalette, space, usePalette } from '@/theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { hideToast, setToastHeight, useToast } from './toasts';

/** The action wraps below the text if less width than this remains (at font scale 1). */
const MIN_TEXT_WIDTH = 120;

interface ToastOutletProps {
  style: StyleProp<ViewStyle>;
  /** Leaves out a toast that was showing before this outlet opened. */
  onlyNew?: boolean;
}

/** Where the toast shows: above the focused page's footer, or at the top while a sheet is open. */
export function ToastOutlet({ style, onlyNew }: ToastOutletProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { toast: latest, serial } = useToast();
  const [serialAtMount] = useState(serial);
  const toast = onlyNew && serial === serialAtMount ? null : latest;
  useAnnouncement(toast?.text);
  if (!toast) return null;

  const { text, tone, action } = toast;
  const backgroundColor = palette.scheme === 'light' ? palette.ink : palette.line;
  return (
    <View style={[styles.outlet, style]}>
      <PaletteContext value={darkPalette}>
        <Appear
          key={serial}
          role="status"
          rise={space.sm}
          onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
          style={[styles.toast, { backgroundColor }]}
        >
          {tone === 'error' && <Icon name="warning-outline" tone="danger" />}
          {tone === 'success' && <Icon name="checkmark-circle-outline" tone="success" />}
          <View style={styles.content}>
            <AppText kind="label" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
              {text}
            </AppText>
            {action && (
              <Button
                kind="quiet"
                label={action.label}
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
                style={styles.action}
              />
            )}
          </View>
          <IconButton
            kind="plain"
            icon="close"
            label={t('common.hideMessage')}
            onPress={hideToast}
          />
        </Appear>
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: corner.md,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.md, paddingLeft: 6 },
  action: { maxWidth: '100%', paddingRight: space.xs },
});
