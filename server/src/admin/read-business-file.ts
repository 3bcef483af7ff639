import { limits } from '@hourwell/core';
import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parse } from 'yaml';

/** Reads YAML, of which JSON is a part. */
export async function readBusinessFile(name: string): Promise<unknown> {
  // npm runs scripts in the project's root, and notes in INIT_CWD where the user stood.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  const bytes = await buffer(createReadStream(path, { end: limits.largeBodyBytes }));
  if (bytes.length > limits.largeBodyBytes) {
    throw new Error(`${name} is larger than ${limits.largeBodyBytes / 2 ** 20} MiB`);
  }
  if (!isUtf8(bytes)) throw new Error(`${name} is not UTF-8 text. Save it as UTF-8.`);
  // Text pasted from a document brings line ends and spaces that YAML does not take as such.
  const text = new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/\p{Zs}/gu, ' ');
  // Values stay text for the schema to read. As numbers, 007 would lose its zeros and 1.200 be 1.2.
  return parse(text, { schema: 'failsafe', customTags: ['null'], merge: true });
}
