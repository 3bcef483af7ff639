import { Module } from '@nestjs/common';
import { InvoiceListService } from './invoice-list.service';
import { ReportRowsService } from './report-rows.service';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  controllers: [ReportsController],
  providers: [InvoiceListService, ReportRowsService, ReportsService],
})
export class ReportsModule {}
