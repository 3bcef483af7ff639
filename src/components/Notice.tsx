import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { TOUCH_TARGET, corner, space, typeface, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  error: 'warning-outline',
};

/** The action wraps below the message if less width than this remains (at font scale 1). */
const MIN_MESSAGE_WIDTH = 210;

interface NoticeProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export function Notice({ tone, text, icon, action, onDismiss }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const tint = usePalette().tone[tone];
  const { fontScale } = useWindowDimensions();
  const urgent = tone === 'warning' || tone === 'error';
  useAnnouncement(urgent ? text : undefined);
  return (
    <View role={urgent ? 'alert' : 'note'} style={[styles.notice, { backgroundColor: tint.fill }]}>
      <View style={styles.wrapping}>
        <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
          <Icon name={icon ?? icons[tone]} color={tint.text} />
          <AppText kind="label" color={tint.text} style={styles.text}>
            {text}
          </AppText>
        </View>
        {action && (
          <Touchable {...action} style={styles.control}>
            <AppText kind="label" color={tint.text} style={styles.action}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable label={t('common.dismiss')} onPress={onDismiss} style={styles.control}>
          <Icon name="close" color={tint.text} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: corner.md },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  text: { flexShrink: 1, fontFamily: typeface.regular },
  control: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  action: { fontFamily: typeface.semibold },
});
