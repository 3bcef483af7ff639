import {
  invoicesQuerySchema,
  reportQuerySchema,
  reportRowsQuerySchema,
  type InvoicesPage,
  type InvoicesQuery,
  type Report,
  type ReportQuery,
  type ReportRowsPage,
  type ReportRowsQuery,
} from '@hourwell/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Caller } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';
import { InvoiceListService } from './invoice-list.service';
import { ReportRowsService } from './report-rows.service';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly reportRows: ReportRowsService,
    private readonly invoiceList: InvoiceListService,
  ) {}

  @Get('reports')
  report(
    @Caller() caller: SignedIn,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<Report> {
    return this.reports.report(caller, query);
  }

  @Get('reports/rows')
  rows(
    @Caller() caller: SignedIn,
    @Query({ schema: reportRowsQuerySchema }) query: ReportRowsQuery,
  ): Promise<ReportRowsPage> {
    return this.reportRows.page(caller, query);
  }

  @Get('invoices')
  invoices(
    @Caller() caller: SignedIn,
    @Query({ schema: invoicesQuerySchema }) query: InvoicesQuery,
  ): Promise<InvoicesPage> {
    return this.invoiceList.page(caller, query);
  }
}
