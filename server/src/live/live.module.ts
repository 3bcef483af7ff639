import { Module } from '@nestjs/common';
import { CredentialsModule } from '../auth/credentials.module';
import { Listener } from './listener.service';
import { LiveGateway } from './live.gateway';
import { Phones } from './phones.service';

@Module({ imports: [CredentialsModule], providers: [Listener, LiveGateway, Phones] })
export class LiveModule {}
