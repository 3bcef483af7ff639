import { Module, type DynamicModule, type ValueProvider } from '@nestjs/common';

/** Offers every module what the entry point handed in: the database, the clock and so on. */
@Module({})
export class GivenModule {
  static of(providers: ValueProvider[]): DynamicModule {
    return { module: GivenModule, global: true, providers, exports: providers };
  }
}
