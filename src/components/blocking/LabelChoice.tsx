import { limits } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readyLabels } from '@/agenda/draftWording';
import { Chip, ChipScroller } from '../Chip';
import { TextField } from '../forms/TextField';

interface LabelChoiceProps {
  value: string;
  onChange: (label: string) => void;
}

/** One tap gives a usual label, a second takes it off, and "Other…" opens a field. */
export function LabelChoice({ value, onChange }: LabelChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const ready = readyLabels();
  const own = typing || (value !== '' && !ready.includes(value));

  function choose(label: string, byTyping: boolean): void {
    setTyping(byTyping);
    onChange(label);
  }

  return (
    <>
      <ChipScroller>
        {ready.map((label) => {
          const checked = !own && label === value;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              checked={checked}
              onPress={() => choose(checked ? '' : label, false)}
              style={styles.snug}
            />
          );
        })}
        <Chip
          role="checkbox"
          label={t('blocking.otherLabel')}
          checked={own}
          onPress={() => choose('', !own)}
          style={styles.snug}
        />
      </ChipScroller>
      {own && (
        <OwnLabel initial={value} focused={typing} onChange={(label) => choose(label, true)} />
      )}
    </>
  );
}

interface OwnLabelProps extends Pick<LabelChoiceProps, 'onChange'> {
  initial: string;
  focused: boolean;
}

/** Holds its own text, which would otherwise come back a render late and upset the cursor. */
function OwnLabel({ initial, focused, onChange }: OwnLabelProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  return (
    <TextField
      label={t('blocking.ownLabel')}
      value={text}
      onChange={(typed) => {
        setText(typed);
        onChange(typed);
      }}
      maxLength={limits.labelLength}
      autoFocus={focused}
      returnKeyType="done"
    />
  );
}

const styles = StyleSheet.create({ snug: { marginRight: -3, paddingHorizontal: 7 } });
