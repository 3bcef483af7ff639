import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { generateReplySchemas } from './replySchemas';

const filepath = path.resolve(import.meta.dirname, '../server/src/http/reply-schemas.json');

test('reply-schemas.json matches the controllers; `npm run openapi` regenerates it', async () => {
  const options = { ...(await resolveConfig(filepath)), filepath };
  const json = await format(JSON.stringify(generateReplySchemas()), options);

  await expect(json).toMatchFileSnapshot(filepath);
});
