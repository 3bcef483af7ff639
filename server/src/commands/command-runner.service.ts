import {
  DAY_MS,
  Refused,
  commands,
  existing,
  limits,
  parseOrRefuse,
  refuse,
  runCommand,
  visibleChanges,
  type Changes,
  type Clock,
  type Command,
} from '@hourwell/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { Op } from 'sequelize';
import type { SignedIn } from '../auth/callers';
import { digestOf } from '../auth/secrets';
import { Database } from '../database/database';
import { JobRunner } from '../jobs/job-runner.service';
import { Readers } from '../rows/readers.service';
import type { Receipt } from '../rows/save-statement';
import { businessOf } from '../rows/setups.service';
import { changesOf, type Write } from '../rows/write';
import { Writer } from '../rows/writer.service';
import { CLOCK } from '../tokens';
import type { SentCommand } from './command-route';

async function decideAndSave(write: Write, command: Command, receipt: Receipt): Promise<Changes> {
  const { setup, reader, now } = write;
  // Read again under the lock: the business may have changed a role or a flag just now.
  const actor = existing(setup, 'practitioners', receipt.practitionerId);
  if (!actor.active) refuse('accountUnknown');
  const occasion = { business: businessOf(setup), actor, receivedAt: now };
  const outcome = await reader.settle((rows) => runCommand(rows, occasion, command));
  const saved = await write.save(changesOf(outcome), receipt);
  return reader.settle((rows) => visibleChanges(rows, actor, saved));
}

/** Applies each practitioner's command once, however often it is sent. */
@Injectable()
export class CommandRunner implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly readers: Readers,
    private readonly jobs: JobRunner,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('forgetOldReplies', '37 * * * *', () => this.forgetOldReplies());
  }

  async run({ caller, command }: SentCommand): Promise<Changes> {
    const { type, key } = command;
    const input = parseOrRefuse(commands[type].schema, command.input);
    const fingerprint = digestOf(JSON.stringify([type, input]));
    const receipt = { practitionerId: caller.actor.id, key, fingerprint };
    try {
      return await this.writer.write(caller.businessId, (write) =>
        decideAndSave(write, command, receipt),
      );
    } catch (error) {
      // A used key always ends here, refused by its rule or by the save. A new one costs no look-up.
      const earlier = error instanceof Refused && (await this.earlierReply(caller, receipt));
      if (!earlier) throw error;
      return earlier;
    }
  }

  private async earlierReply(
    caller: SignedIn,
    { fingerprint, ...where }: Receipt,
  ): Promise<Changes | undefined> {
    const stored = await this.database.models.receipts.findOne({ where });
    if (!stored) return undefined;
    if (stored.fingerprint !== fingerprint) refuse('keyReused');
    const reader = this.readers.open(caller);
    return reader.settle((rows) => visibleChanges(rows, caller.actor, stored.reply ?? {}));
  }

  /** Replies hold copies of clients' details. Their keys stay, so nothing is applied twice. */
  private async forgetOldReplies(): Promise<void> {
    const savedAt = { [Op.lt]: new Date(this.clock() - limits.queuedDays * DAY_MS) };
    const where = { savedAt, reply: { [Op.not]: null } };
    await this.database.models.receipts.update({ reply: null }, { where });
  }
}
