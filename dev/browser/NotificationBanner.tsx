import { useEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { bannerStore, dismiss, startDelivery, tap } from './localPushChannel';

const SHOWN_MS = 10_000;

export function NotificationBanner(): ReactNode {
  const payload = useStore(bannerStore, ({ pile }) => pile.at(-1));

  useEffect(() => startDelivery(), []);
  useEffect(() => {
    const timer = setTimeout(() => bannerStore.setState({ pile: [] }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [payload]);

  if (!payload) return null;
  return createPortal(
    <section key={payload.id} className="system banner" aria-label="System notification">
      <button className="banner-text" onClick={() => tap(payload, 'opened')}>
        <small>Hourwell · now</small>
        <strong>{payload.title}</strong>
        {payload.body}
      </button>
      <footer>
        <button onClick={() => dismiss(payload)}>Dismiss</button>
        {payload.kind === 'request' && payload.refId && (
          <button onClick={() => tap(payload, 'accepted')}>Accept</button>
        )}
      </footer>
    </section>,
    document.body,
  );
}
