import type { Figure, Money, Report } from '@hourwell/core';
import { t } from '@/i18n';
import { figureName } from './wording';

export interface OwedStep {
  figure: Figure;
  sign: string;
  spokenSign: string;
  name: string;
  amount: Money;
}

const steps = [
  { figure: 'owedBefore', sign: '', word: null },
  { figure: 'billed', sign: '+', word: 'plus' },
  { figure: 'earned', sign: '−', word: 'minus' },
  { figure: 'owedAfter', sign: '=', word: 'equals' },
] as const;

/** The sum that leads from what was owed before the period to what is owed on its last day. */
export function owedSteps(report: Report): OwedStep[] {
  return steps.map(({ figure, sign, word }) => ({
    figure,
    sign,
    spokenSign: word ? t(`reports.owed.${word}`) : '',
    name: figure === 'earned' ? t('reports.owed.paid') : figureName(figure, report),
    amount: report[figure],
  }));
}
