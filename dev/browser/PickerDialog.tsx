import { useEffect, useRef, type ReactNode } from 'react';

interface Props {
  label: string;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function PickerDialog({ label, onDone, onCancel, children }: Props): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="system picker"
      aria-label={label}
      onCancel={onCancel}
      onClick={(event) => {
        // The system's picker is not inside the app's views, so they must not feel its taps.
        event.stopPropagation();
        if (event.target === event.currentTarget) onCancel();
      }}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onDone();
        }}
      >
        <h2>{label}</h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>Done</button>
        </footer>
      </form>
    </dialog>
  );
}
