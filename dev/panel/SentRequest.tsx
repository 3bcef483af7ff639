import { clockAt, dayAt, type RequestState } from '@hourwell/core';
import type { ReactNode } from 'react';
import useSWR from 'swr';
import { callAsPlatform } from './calls';
import type { PlatformAccount } from './panelData';

export interface Sent {
  id: string;
  name: string;
  zone: string;
}

export function SentRequest({
  account,
  id,
  name,
  zone,
}: Sent & { account: PlatformAccount }): ReactNode {
  const { data } = useSWR(`GET /requests/${id}`, (route) =>
    callAsPlatform<RequestState>(account, route),
  );
  if (!data) return null;
  const start = Date.parse(data.start);
  return (
    <div className="row">
      <div>
        <strong>{name}</strong>
        <p>
          {dayAt(start, zone)} {clockAt(start, zone)} {data.declineReason}
        </p>
      </div>
      <code>{data.status}</code>
    </div>
  );
}
