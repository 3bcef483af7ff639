import { create } from 'zustand';
import type { ButtonKind } from '../Button';

interface Wording {
  title: string;
  message?: string;
  /** Each is shown as a warning under the message. */
  warnings?: readonly string[];
  cancelLabel?: string;
}

export interface Question<Value> extends Wording {
  choices: readonly { value: Value; label: string; kind?: ButtonKind }[];
}

export interface OpenQuestion extends Question<unknown> {
  id: number;
  /** Takes the place of a choice, or null to cancel. */
  answer: (index: number | null) => void;
}

/** Questions are shown one at a time, in the order they were asked. */
export const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }));

let asked = 0;

/** Resolves to the chosen value, or to null when the user backs out. */
export function choose<const Value>(question: Question<Value>): Promise<Value | null> {
  const id = ++asked;
  return new Promise((resolve) => {
    function answer(index: number | null): void {
      useQuestions.setState(({ waiting }) => ({
        waiting: waiting.filter((open) => open.id !== id),
      }));
      resolve(index === null ? null : (question.choices[index]?.value ?? null));
    }
    useQuestions.setState(({ waiting }) => ({
      waiting: [...waiting, { ...question, id, answer }],
    }));
  });
}

interface Confirmation extends Wording {
  confirmLabel: string;
  danger?: boolean;
}

export async function confirm({
  confirmLabel,
  danger,
  ...wording
}: Confirmation): Promise<boolean> {
  const kind = danger ? 'danger' : 'primary';
  const answer = await choose({
    ...wording,
    choices: [{ value: true, label: confirmLabel, kind }],
  });
  return answer ?? false;
}

export function cancelQuestions(): void {
  for (const question of useQuestions.getState().waiting) question.answer(null);
}
