import { Inject, Module, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.service';
import { JobsModule } from '../jobs/jobs.module';
import { MAILER } from '../tokens';
import type { Mail, Mailer } from './mailer';
import { SEND_MAIL } from './queue-mail';

@Module({ imports: [JobsModule] })
export class MailModule implements OnModuleInit {
  constructor(
    private readonly jobs: JobRunner,
    @Inject(MAILER) private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(SEND_MAIL, (mail: Mail) => this.mailer.send(mail));
  }
}
