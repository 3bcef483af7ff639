import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Database } from '../database/database';
import { factsOf, type Log } from '../log';
import { LOG } from '../tokens';

const JOBS_AT_ONCE = 2;
const RESTART_MS = 1000;

/** Works through the job queue. Modules name their tasks in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly tasks: TaskList = {};
  private readonly timetable: CronItem[] = [];
  private readonly shutdown = new AbortController();
  private working?: Promise<void>;

  constructor(
    private readonly database: Database,
    @Inject(LOG) private readonly log: Log,
  ) {}

  handle<Payload>(task: string, work: (payload: Payload) => Promise<void>): void {
    this.tasks[task] = async (payload) => {
      // The queue stores and logs what is thrown, and a mail server's answer quotes addresses.
      const failure = await work(payload as Payload).then(() => null, factsOf);
      if (failure) throw new Error(JSON.stringify(failure));
    };
  }

  /** Runs work on a cron schedule, in one process each time. */
  repeat(task: string, schedule: string, work: () => Promise<void>): void {
    this.handle(task, work);
    this.timetable.push({ task, match: schedule, options: { maxAttempts: 1, backfillPeriod: 0 } });
  }

  onApplicationBootstrap(): void {
    this.working = this.keepWorking();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.working;
  }

  /** A runner gives up after some database failures, and mail must go out all the same. */
  private async keepWorking(): Promise<void> {
    const { signal } = this.shutdown;
    const shuttingDown = once(signal, 'abort');
    while (!signal.aborted) {
      try {
        const runner = await this.start();
        if (await Promise.race([runner.promise, shuttingDown])) await runner.stop();
      } catch (err) {
        this.log.error({ err }, 'job runner stopped');
        await sleep(RESTART_MS);
      }
    }
  }

  private start(): Promise<Runner> {
    return run({
      connectionString: this.database.url,
      concurrency: JOBS_AT_ONCE,
      maxPoolSize: JOBS_AT_ONCE,
      noHandleSignals: true,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.timetable),
      logger: new Logger(() => (level, message) => {
        if (level === 'error' || level === 'warning') this.log.warn(message);
      }),
    });
  }
}
