import {
  balanceOf,
  existing,
  type Business,
  type Id,
  type Invoice,
  type InvoiceLine,
  type Money,
  type Payment,
  type RowReader,
} from '@hourwell/core';
import { t } from '@/i18n';
import { formatDay } from '@/lib/formatDays';
import { formatMoney } from '@/lib/formatMoney';
import { markup, type Markup } from '@/lib/markup';
import { printedPage } from '@/lib/printedPage';
import { lightPalette } from '@/theme/palette';

const styles = `
header, .parties { display: flex; justify-content: space-between; gap: 32px; margin-bottom: 36px; }
header > *, .parties > * { flex: 1; }
header > :last-child { text-align: right; }
h1 { color: ${lightPalette.accent}; }
strong { font-size: 14px; }
.lines { white-space: pre-line; }
.void { margin-bottom: 24px; padding: 10px 14px; border: 2px solid; font-weight: 700; color: ${lightPalette.tone.error.text}; }
.sums { width: 55%; margin: 16px 0 0 auto; break-inside: avoid; }
.sums .total > * { font-size: 15px; }
footer { margin-top: 48px; }
`;

export function paymentsOn(rows: RowReader, invoiceId: Id): Payment[] {
  return rows
    .where('payments', 'invoiceId', invoiceId)
    .sort((a, b) => Date.parse(a.paidAt) - Date.parse(b.paidAt));
}

/** Why a line is not an ordinary session, if it is not. */
export function describeLineKind({ kind }: InvoiceLine): string | null {
  return kind === 'session' ? null : t(`invoices.lineKinds.${kind}`);
}

export function invoiceTitle({ number }: Invoice): string {
  return number ? t('invoices.pdf.title', { number }) : t('invoices.pdf.draft');
}

function pair(label: string, value: string, className = ''): Markup {
  return markup`<tr class="${className}"><th scope="row">${label}</th><td class="number">${value}</td></tr>`;
}

/** The invoice as a document for the client. */
export function invoicePage(rows: RowReader, business: Business, invoice: Invoice): string {
  const { address, taxNumber, footer } = business.invoiceDetails;
  const client = existing(rows, 'clients', invoice.clientId);
  const money = (amount: Money): string => formatMoney(amount, business.currency);
  const title = invoiceTitle(invoice);

  const details = [
    [t('invoices.pdf.issued'), formatDay(invoice.day, 'dateYear')],
    [t('invoices.pdf.practitioner'), existing(rows, 'practitioners', invoice.practitionerId).name],
    [t('invoices.pdf.branch'), existing(rows, 'branches', invoice.branchId).name],
  ].map(
    ([label, value]) =>
      markup`<tr><th scope="row" class="soft">${label}</th><td>${value}</td></tr>`,
  );
  const lines = invoice.lines.map(
    (line) => markup`<tr>
      <td>${formatDay(line.day, 'dateYear')}</td>
      <td>${line.serviceName}<div class="soft">${describeLineKind(line)}</div></td>
      <td class="number">${money(line.amount)}</td>
    </tr>`,
  );
  const payments = paymentsOn(rows, invoice.id).map(({ day, method, amount }) =>
    pair(
      t('invoices.pdf.paidOn', { day: formatDay(day, 'dateYear'), method: t(`method.${method}`) }),
      `−${money(amount)}`,
    ),
  );

  const body = markup`
  <header>
    <h1>${title}</h1>
    <div>
      <strong>${business.name}</strong>
      <p class="soft lines">${address}</p>
      <p class="soft">${taxNumber && t('invoices.pdf.taxNumber', { number: taxNumber })}</p>
    </div>
  </header>
  ${invoice.voidReason && markup`<p class="void">${t('invoices.void.notice', { reason: invoice.voidReason })}</p>`}
  <div class="parties">
    <div><h2>${t('invoices.pdf.to')}</h2><strong>${client.name}</strong><p class="soft">${client.email}</p></div>
    <div><table>${details}</table></div>
  </div>
  <table>
    <thead><tr>
      <th>${t('invoices.pdf.date')}</th><th>${t('invoices.pdf.service')}</th>
      <th class="number">${t('invoices.pdf.amount')}</th>
    </tr></thead>
    <tbody>${lines}</tbody>
  </table>
  <table class="sums">
    ${pair(t('invoices.total'), money(invoice.total))}
    ${payments}
    ${pair(t('invoices.pdf.due'), money(balanceOf(invoice)), 'total')}
  </table>
  <footer class="soft lines">${footer}</footer>`;
  return printedPage({ title, styles, body });
}
