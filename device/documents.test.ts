import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents, removeSharedFiles } from './documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.useFakeTimers();

const filesIn = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));

let shared;

beforeEach(() => {
  removeSharedFiles();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'F3A1.pdf');
    printed.create();
    printed.write(`PDF of ${html}`);
    return { uri: printed.uri, numberOfPages: 1 };
  });
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    shared = { name: file.name, content: await file.text(), mimeType };
  });
});

test('a PDF is printed on A4, shared under its own name and then deleted', async () => {
  await documents.sharePdf('Invoice-0042.pdf', '<h1>Invoice</h1>');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(shared).toEqual({
    name: 'Invoice-0042.pdf',
    content: 'PDF of <h1>Invoice</h1>',
    mimeType: 'application/pdf',
  });
  expect(filesIn()).toEqual(['Invoice-0042.pdf']);
  jest.runAllTimers();
  expect(filesIn()).toEqual([]);
});

test('a name with slashes or marks of an address stays one file name', async () => {
  await documents.shareCsv('Report 1/2 #3?.csv', 'day,amount');
  expect(shared).toEqual({
    name: 'Report-1-2-3-.csv',
    content: 'day,amount',
    mimeType: 'text/csv',
  });
});

test('a share that fails is reported, and its file is deleted too', async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValue(new Error('Another share request is being processed now.'));
  await expect(documents.shareCsv('report.csv', '')).rejects.toThrow('Another share request');
  jest.runAllTimers();
  expect(filesIn()).toEqual([]);
});

test('a file left by an app that ended is deleted at the next start', async () => {
  await documents.shareCsv('report.csv', 'day,amount');
  jest.clearAllTimers();
  removeSharedFiles();
  expect(filesIn()).toEqual([]);
});
