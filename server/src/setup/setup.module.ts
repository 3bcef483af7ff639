import { Module } from '@nestjs/common';
import { CredentialsModule } from '../auth/credentials.module';
import { SetupService } from './setup.service';

@Module({ imports: [CredentialsModule], providers: [SetupService], exports: [SetupService] })
export class SetupModule {}
