import type { Id, Practitioner } from '@hourwell/core';
import type { Setup } from '../rows/setups.service';

/** Whoever has shown a valid token or platform key. */
export interface BusinessCaller {
  businessId: Id;
  setup: Setup;
}

export interface SignedIn extends BusinessCaller {
  actor: Practitioner;
  tokenHash: string;
  /** The business's counter and epoch when the request arrived. */
  version: number;
  epoch: string;
}
