import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { Documents } from '@/services/device';

/** In points. iOS takes its margins from here, Android from the page's `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

const OUTBOX = 'outbox';
/** On Android the share sheet can close before the chosen app has read the file. */
const KEPT_AFTER_SHARING_MS = 60_000;

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

async function share(
  fileName: string,
  type: SharingOptions,
  fill: (file: File) => Promise<void> | void,
): Promise<void> {
  const folder = new Directory(Paths.cache, OUTBOX, randomUUID());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    await fill(file);
    await shareAsync(file.uri, type);
  } finally {
    setTimeout(() => remove(folder), KEPT_AFTER_SHARING_MS);
  }
}

/** Deletes what was left because the app ended right after sharing. */
export function removeSharedFiles(): void {
  remove(new Directory(Paths.cache, OUTBOX));
}

export const documents: Documents = {
  sharePdf: (fileName, html) =>
    share(fileName, PDF, async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4 });
      await new File(uri).move(file);
    }),

  shareCsv: (fileName, text) =>
    share(fileName, CSV, (file) => {
      file.create();
      file.write(text);
    }),
};
