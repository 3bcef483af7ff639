import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paletteStyles, readingColumn, space } from '@/theme';
import { useAnySheetOpen } from '../sheets/sheetStack';
import { ToastOutlet } from '../ToastOutlet';

interface PageFrameProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps a page clear of the system's bars and the keyboard, and holds its footer and toast. */
export function PageFrame({ footer, children }: PageFrameProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const focused = useIsFocused();
  const underSheet = useAnySheetOpen();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={focused && !underSheet} style={styles.page}>
      <View
        style={[
          styles.fill,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        <View style={styles.fill}>
          {children}
          {focused && !underSheet && <ToastOutlet style={{ bottom: space.lg }} />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  footer: {
    ...readingColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg + space.xs,
    // Fades out the content that scrolls under it.
    boxShadow: `0 -6px 8px ${palette.page}`,
    backgroundColor: palette.page,
  },
}));
