import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

export const SAMPLE_KEY = 'linden';

export function readBusinessFile(): unknown {
  return parse(readFileSync(join(__dirname, 'business.yaml'), 'utf8'));
}
