import { Module } from '@nestjs/common';
import { SetupModule } from '../setup/setup.module';
import { ClientDirectory } from './client-directory.service';
import { PlatformController } from './platform.controller';
import { PlatformService } from './platform.service';

@Module({
  imports: [SetupModule],
  controllers: [PlatformController],
  providers: [ClientDirectory, PlatformService],
})
export class PlatformModule {}
