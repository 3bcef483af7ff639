import { useEffect, useState, type ReactNode } from 'react';

/** A browser lets one tab at a time open the app's SQLite file. Later tabs wait their turn. */
export function OnlyTab({ children }: { children: ReactNode }): ReactNode {
  const [ours, setOurs] = useState(false);

  useEffect(() => {
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request('database', () => {
      setOurs(true);
      return released;
    });
    return () => release();
  }, []);

  if (ours) return children;
  return (
    <main className="system other-tab">
      <h1>Hourwell is open in another tab</h1>
      <p>Close that tab to go on here, or use a private window as a second phone.</p>
    </main>
  );
}
