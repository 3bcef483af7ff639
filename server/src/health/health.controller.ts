import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { OpenTo } from '../auth/access.guard';
import { Database } from '../database/database';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @OpenTo('anyone')
  @ApiOperation({ security: [] })
  async check(): Promise<{ status: 'ok' }> {
    await this.database.sequelize.authenticate();
    return { status: 'ok' };
  }
}
