import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readRows } from './readRows';
import { rowsCsv } from './rowsCsv';

const names = { talk: 'Talk', play: 'Play', maya: 'Maya', main: 'Riverside' };
const payment = (fields) => ({
  kind: 'payment',
  day: '2026-12-08',
  invoiceNumber: 'INV-00001',
  clientName: 'Ayla',
  serviceIds: ['talk'],
  practitionerId: 'maya',
  branchId: 'main',
  method: 'card',
  amount: 123450,
  shares: null,
  ...fields,
});
const cellsOf = (row, delimiter = ',') =>
  Papa.parse(rowsCsv([row], names, 'EUR'), { delimiter }).data[1];

test('the CSV has a byte order mark, CRLF line ends, the oldest row first and a line for each service', () => {
  const shares = [
    { serviceId: 'talk', amount: 70000 },
    { serviceId: 'play', amount: 5 },
  ];
  const rows = [payment({ day: '2026-12-09', clientName: 'Işık, "Ayla"' }), payment({ shares })];
  expect(rowsCsv(rows, names, 'EUR').split('\r\n')).toEqual([
    '\ufeffDate,Invoice,Client,Service,Practitioner,Branch,Method,Amount,Currency',
    '2026-12-08,INV-00001,Ayla,Talk,Maya,Riverside,Card,700.00,EUR',
    '2026-12-08,INV-00001,Ayla,Play,Maya,Riverside,Card,0.05,EUR',
    '2026-12-09,INV-00001,"Işık, ""Ayla""",Talk,Maya,Riverside,Card,1234.50,EUR',
  ]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1', '＝1'])(
  'the name %j stays text in a spreadsheet',
  (clientName) => {
    expect(cellsOf(payment({ clientName }))[2]).toBe(`'${clientName}`);
  },
);

test('a name starts no formula in a spreadsheet that splits at semicolons', () => {
  const cells = cellsOf(payment({ clientName: 'Ayla;=1+1; @A1;x' }), ';');
  expect(cells.slice(1, 3)).toEqual(["'=1+1", "' @A1"]);
});

test('a negative amount stays a number', () => {
  expect(cellsOf(payment({ amount: -1050 }))[7]).toBe('-10.50');
});

/** Serves rows two at a time, and lets the test change them after each page. */
function pagesOf(amounts, change) {
  let rows = amounts.map((amount, id) => ({ id, amount }));
  let served = 0;
  return async ({ after = -1 }) => {
    const rest = rows.filter(({ id }) => id > Number(after));
    const amount = rows.reduce((sum, row) => sum + row.amount, 0);
    const next = rest.length > 2 ? String(rest[1].id) : null;
    const body = { rows: rest.slice(0, 2), count: rows.length, amount, next };
    rows = change(rows, ++served);
    return { kind: 'ok', body };
  };
}

test('rows that change between pages are read again, so that they add up to their total', async () => {
  const ask = pagesOf([1, 2, 4, 8, 16], (rows, served) => (served === 1 ? rows.slice(1) : rows));
  const { rows, amount } = await readRows(ask, Infinity);
  expect([rows.map((row) => row.amount), amount]).toEqual([[2, 4, 8, 16], 30]);
});

test('rows that never hold still, or cannot be reached, give no list rather than a wrong one', async () => {
  const restless = pagesOf([1, 2, 4], (rows, served) => [...rows, { id: 9 + served, amount: 1 }]);
  expect(await readRows(restless, Infinity)).toBeNull();
  expect(await readRows(async () => ({ kind: 'unreachable' }), Infinity)).toBeNull();
});
