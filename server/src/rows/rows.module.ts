import { Global, Module } from '@nestjs/common';
import { Readers } from './readers.service';
import { Setups } from './setups.service';
import { Writer } from './writer.service';

@Global()
@Module({ providers: [Readers, Setups, Writer], exports: [Readers, Setups, Writer] })
export class RowsModule {}
