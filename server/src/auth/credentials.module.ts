import { Module } from '@nestjs/common';
import { Accounts } from './accounts.service';
import { PlatformKeys } from './platform-keys.service';
import { Sessions } from './sessions.service';

/** Stored credentials, without their routes, so that the command line can use them too. */
@Module({
  providers: [Accounts, PlatformKeys, Sessions],
  exports: [Accounts, PlatformKeys, Sessions],
})
export class CredentialsModule {}
