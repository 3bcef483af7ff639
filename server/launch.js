// Runs one of the built programs, or says that there is none yet.
import { existsSync } from 'node:fs';
import process from 'node:process';

const [program] = process.argv.splice(2, 1);
const built = new URL(`dist/${program}.js`, import.meta.url);

if (existsSync(built)) {
  await import(built.href);
} else {
  process.stderr.write('The server is not built yet. Run `npm run build` first.\n');
  process.exitCode = 1;
}
