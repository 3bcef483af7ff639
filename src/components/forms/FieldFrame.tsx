import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';

const NARROWEST = 132;

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a `Cluster`'s width with the fields beside it. */
  grow?: boolean;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.frame, grow && [styles.grow, { flexBasis: NARROWEST * fontScale }]]}>
      <AppText aria-hidden kind="label" tone="soft">
        {label}
      </AppText>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <AppText kind="caption" tone="faint">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({
  error,
  inRow,
}: {
  error: string | undefined;
  inRow?: boolean;
}): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error);
  if (!error) return null;
  return (
    <AppText role="alert" kind="caption" tone="danger" style={inRow && styles.rowError}>
      {error}
    </AppText>
  );
}

export const useFieldStyles = paletteStyles((palette) => ({
  frame: { gap: 6 },
  grow: { flexGrow: 1, maxWidth: '100%', alignSelf: 'flex-start' },
  rowError: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.md,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  faulty: {
    borderColor: palette.tone.error.mark,
    boxShadow: `0 0 0 1px ${palette.tone.error.mark}`,
  },
  locked: { borderColor: palette.line, backgroundColor: palette.raised },
}));
