import { useState, type ReactNode } from 'react';
import type { Keyed } from './panelData';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function namesByKey(things: Keyed[]): Record<string, string> {
  return Object.fromEntries(things.map(({ key, name }) => [key, name]));
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Record<Value, string> }): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function YesOrNo({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <Choice
      label={label}
      value={value ? 'yes' : 'no'}
      options={{ yes: 'Yes', no: 'No' }}
      onChange={(answer) => onChange(answer === 'yes')}
    />
  );
}

export function Entry({
  label,
  value,
  type,
  onChange,
}: FieldProps<string> & { type?: 'date' }): ReactNode {
  return (
    <label>
      {label}
      <input type={type} value={value} onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

/** A button that shows what came of pressing it. */
export function Action({ label, run }: { label: string; run: () => Promise<string> }): ReactNode {
  const [outcome, setOutcome] = useState('');
  return (
    <div className="action">
      <button onClick={() => run().then(setOutcome, (error: Error) => setOutcome(error.message))}>
        {label}
      </button>
      <output>{outcome}</output>
    </div>
  );
}
