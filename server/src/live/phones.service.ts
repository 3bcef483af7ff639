import { LIVE_NOT_SIGNED_IN, type Id, type LiveMessage } from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import type { WebSocket } from 'ws';
import type { SignedIn } from '../auth/callers';
import { Sessions } from '../auth/sessions.service';
import type { Log } from '../log';
import { LOG } from '../tokens';
import type { Announcement } from './announcements';

interface Phone {
  socket: WebSocket;
  tokenHash: string;
  /** The highest counter that it has been sent. */
  told: number;
}

function tell(phone: Phone, version: number): void {
  if (version <= phone.told) return;
  phone.told = version;
  phone.socket.send(JSON.stringify({ version } satisfies LiveMessage));
}

/** The signed-in sockets of this process, by business. They are told counters, and never rows. */
@Injectable()
export class Phones {
  private readonly byBusiness = new Map<Id, Set<Phone>>();

  constructor(
    private readonly sessions: Sessions,
    @Inject(LOG) private readonly log: Log,
  ) {}

  add(socket: WebSocket, { businessId, tokenHash }: SignedIn): void {
    const phone = { socket, tokenHash, told: 0 };
    const phones = this.byBusiness.get(businessId) ?? new Set<Phone>();
    this.byBusiness.set(businessId, phones.add(phone));
    socket.once('close', () => {
      phones.delete(phone);
      if (phones.size === 0) this.byBusiness.delete(businessId);
    });
    // Looked up again, since what was announced before it was listed here has passed it by.
    void this.check([phone]);
  }

  hear({ businessId, version }: Announcement): void {
    const phones = Array.from(this.byBusiness.get(businessId) ?? []);
    if (version === undefined) void this.check(phones);
    else for (const phone of phones) tell(phone, version);
  }

  checkAll(): void {
    void this.check(Array.from(this.byBusiness.values()).flatMap((phones) => [...phones]));
  }

  /** Closes the sockets whose sign-in has ended, and brings the others up to date. */
  private async check(phones: Phone[]): Promise<void> {
    if (phones.length === 0) return;
    try {
      const valid = await this.sessions.stillValid(phones.map(({ tokenHash }) => tokenHash));
      const versions = new Map(valid.map(({ tokenHash, version }) => [tokenHash, version]));
      for (const phone of phones) {
        const version = versions.get(phone.tokenHash);
        if (version === undefined) phone.socket.close(LIVE_NOT_SIGNED_IN);
        else tell(phone, version);
      }
    } catch (err) {
      this.log.warn({ err }, 'live sockets not checked; the next heartbeat tries again');
    }
  }
}
