import type { ReactNode } from 'react';
import { ChoiceRow } from '../ChoiceRow';
import type { OptionValue } from '../option';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../sheets/Sheet';
import { OptionListHeader, type OptionListProps } from './OptionListHeader';

/** The sheet is not virtualized. Further options are reached by searching. */
const MAX_SEARCHABLE_ROWS = 30;

interface OptionSheetProps<Value extends OptionValue> extends OptionListProps<Value> {
  onClose: () => void;
}

/** A select field's options for VoiceOver, which reads the dropdown's whole modal as one element. */
export function OptionSheet<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  search,
  create,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const visibleOptions = search ? options.slice(0, MAX_SEARCHABLE_ROWS) : options;
  return (
    <Sheet title={label} onClose={onClose}>
      <OptionListHeader
        search={search}
        create={create}
        isEmpty={options.length === 0}
        onClose={onClose}
      />
      <RowGroup bare>
        {visibleOptions.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
