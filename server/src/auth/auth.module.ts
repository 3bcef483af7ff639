import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JobsModule } from '../jobs/jobs.module';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { Codes } from './codes.service';
import { CredentialsModule } from './credentials.module';
import { Throttle } from './throttle.service';

@Module({
  imports: [CredentialsModule, JobsModule],
  controllers: [AuthController],
  providers: [AuthService, Codes, Throttle, { provide: APP_GUARD, useClass: AccessGuard }],
})
export class AuthModule {}
