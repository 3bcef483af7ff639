import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/lib/useAndroidBack';
import { useScreenReaderFocus } from '@/lib/useScreenReaderFocus';
import { corner, paletteStyles, space } from '@/theme';
import { Appear } from '../Appear';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Covered } from '../Covered';
import { Notice } from '../Notice';
import { useQuestions, type OpenQuestion } from './ask';

export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const question = useQuestions(({ waiting }) => waiting[0]);
  return (
    <>
      <Covered covered={question !== undefined}>{children}</Covered>
      {question && <Dialog key={question.id} {...question} />}
    </>
  );
}

function Dialog({
  title,
  message,
  warnings,
  choices,
  cancelLabel,
  answer,
}: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus();
  const cancel = (): void => answer(null);

  useAndroidBack(cancel);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Appear style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={cancel}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        // A flattened view would never receive VoiceOver's escape gesture.
        collapsable={false}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View ref={titleRef} accessible>
            <AppText role="heading" aria-level={2} kind="title">
              {title}
            </AppText>
          </View>
          {message ? <AppText tone="soft">{message}</AppText> : null}
          {warnings?.map((text) => (
            <Notice key={text} tone="warning" text={text} />
          ))}
          <View style={styles.buttons}>
            {choices.map(({ label, kind }, index) => (
              <Button
                key={label}
                label={label}
                kind={kind ?? 'secondary'}
                onPress={() => answer(index)}
              />
            ))}
            <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
          </View>
        </ScrollView>
      </View>
    </Appear>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '92%',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.lg,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  buttons: { gap: space.sm, marginTop: space.md },
}));
