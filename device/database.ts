import { AESEncryptionKey } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { secrets } from './secrets';

const FILE = 'hourwell.db';
const KEY_NAME = 'hourwell.database-key.v1';

async function getOrCreateKey(): Promise<string> {
  const stored = await secrets.get(KEY_NAME);
  if (stored) return stored;
  const key = await (await AESEncryptionKey.generate()).encoded('hex');
  await secrets.set(KEY_NAME, key);
  return key;
}

async function unlock(key: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(FILE, { useNewConnection: true });
  try {
    // A raw key spares every start SQLCipher's slow derivation from a passphrase.
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite ignores the key without a word.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
      throw new Error('This build lacks SQLCipher, so it may not store client data');
    }
    // A wrong key shows only at the first read.
    await database.execAsync('SELECT count(*) FROM sqlite_master');
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

export async function openDatabase(): Promise<SQLiteDatabase> {
  const key = await getOrCreateKey();
  try {
    return await unlock(key);
  } catch (error) {
    // A backup brings the file to a new phone without its key, and then nobody can read it.
    // Any other failure may pass, and the file may hold unsent changes, so it stays.
    if (!String(error).includes('file is not a database')) throw error;
    await deleteDatabaseAsync(FILE);
    return unlock(key);
  }
}
