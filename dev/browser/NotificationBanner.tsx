import { useEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { bannerStore, emit, startDelivery } from './localPushChannel';

const SHOWN_MS = 10_000;

function dismiss(): void {
  bannerStore.setState({ payload: null });
}

export function NotificationBanner(): ReactNode {
  const { payload } = useStore(bannerStore);

  useEffect(() => startDelivery(), []);
  useEffect(() => {
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [payload]);

  if (!payload) return null;
  return createPortal(
    <section key={payload.id} className="system banner" aria-label="System notification">
      <button className="banner-text" onClick={() => emit(payload, 'opened')}>
        <small>Hourwell · now</small>
        <strong>{payload.title}</strong>
        {payload.body}
      </button>
      <footer>
        <button onClick={dismiss}>Dismiss</button>
        {payload.kind === 'request' && (
          <button onClick={() => emit(payload, 'accepted')}>Accept</button>
        )}
      </footer>
    </section>,
    document.body,
  );
}
