import { backOff } from './backOff';
import type { Connection } from './Connection';

interface LiveEvents {
  onVersion(version: number): void;
  /** The socket ended a while ago. A pull finds out why, and what was missed. */
  onLost(): void;
}

/** The socket on which the server says that there is something to pull. */
export class LiveLink {
  private hangUp: (() => void) | null = null;
  private drops = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly connection: Connection,
    private readonly events: LiveEvents,
  ) {}

  open(): void {
    const { backend, token } = this.connection;
    clearTimeout(this.timer);
    this.hangUp ??= backend.listen(token, {
      onVersion: (version) => {
        this.drops = 0;
        this.events.onVersion(version);
      },
      onClose: () => {
        this.hangUp = null;
        // The first drop is looked into at once, since that is how a deactivation shows.
        const delay = this.drops === 0 ? 0 : backOff(this.drops);
        this.drops++;
        this.timer = setTimeout(() => this.events.onLost(), delay);
      },
    });
  }

  close(): void {
    clearTimeout(this.timer);
    this.hangUp?.();
    this.hangUp = null;
  }
}
