import {
  leaveInScope,
  reportScope,
  reportToday,
  type Clock,
  type Leave,
  type Report,
  type ReportQuery,
} from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { SignedIn } from '../auth/callers';
import { Database } from '../database/database';
import { businessOf } from '../rows/setups.service';
import { CLOCK } from '../tokens';
import { outlineOf, questionsFor, reportOf, type QuestionName } from './report-figures';
import { asList, totalsFor, type Total } from './totals';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async report({ setup, actor }: SignedIn, query: ReportQuery): Promise<Report> {
    const scope = reportScope(setup, actor, query);
    const today = reportToday(setup, actor, query.branchId, this.clock());
    const outline = outlineOf(query, today, businessOf(setup).weekStartsOn);
    const away = sql`
      SELECT * FROM leaves
      WHERE "practitionerId" = ANY (${scope.map(({ practitionerId }) => practitionerId)})
        AND "to" >= ${query.from} AND "from" <= ${query.to}`;
    const [found] = await this.database.query<{ totals: Total<QuestionName>[]; leaves: Leave[] }>(
      sql`SELECT ${asList(totalsFor(scope, questionsFor(outline)))} AS totals, ${asList(away)} AS leaves`,
    );
    const { totals = [], leaves = [] } = found ?? {};
    return reportOf(outline, totals, leaveInScope(setup, actor, scope, leaves));
  }
}
