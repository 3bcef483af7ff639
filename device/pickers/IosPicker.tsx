import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View, useColorScheme } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import type { SystemPickerProps } from './systemPicker';

/** iOS draws only the calendar or the wheels. In a sheet, turning a wheel would drag the sheet. */
export function IosPicker({ label, options, onPick, onCancel }: SystemPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useColorScheme();
  const [chosen, setChosen] = useState(options.value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <ScrollView
          style={styles.card}
          contentContainerStyle={styles.content}
          bounces={false}
          onAccessibilityEscape={onCancel}
        >
          <AppText kind="heading">{label}</AppText>
          <DateTimePicker
            {...options}
            value={chosen}
            display={options.mode === 'date' ? 'inline' : 'spinner'}
            accentColor={palette.accent}
            themeVariant={scheme === 'dark' ? 'dark' : 'light'}
            style={styles.picker}
            onValueChange={(_event, date) => setChosen(date)}
          />
          <View style={styles.buttons}>
            <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
            <Button label={t('common.done')} onPress={() => onPick(chosen)} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: palette.scrim,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: corner.lg,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, padding: space.lg },
  picker: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
}));
