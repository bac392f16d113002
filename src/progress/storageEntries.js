import { FORMAT_VERSION } from './tables.js';

const KEY_PREFIX = 'senda/';
const MAX_READ_ATTEMPTS = 3;

export const JOURNAL_KEY = `${KEY_PREFIX}journal`;

export function getTableKey(tableName) {
  return KEY_PREFIX + tableName;
}

/** Lists the key of `tableName`, then the fallback keys used while an earlier key is damaged. */
export function listTableKeys(tableName) {
  const key = getTableKey(tableName);
  return [key, `${key}.fallback1`, `${key}.fallback2`];
}

async function readWithRetry(storage, key, attempt = 1) {
  try {
    return await storage.getItem(key);
  } catch (error) {
    if (attempt === MAX_READ_ATTEMPTS) {
      throw error;
    }
    return readWithRetry(storage, key, attempt + 1);
  }
}

/**
 * Reads `key` and resolves to `{ key, status, content }`; never rejects. `status` is 'missing',
 * 'valid' or 'damaged' (unreadable, not JSON, of another format, or refused by `decodeContent`).
 */
export async function readEntry(storage, key, decodeContent) {
  try {
    const text = await readWithRetry(storage, key);
    if (text === null) {
      return { key, status: 'missing' };
    }
    const { format, ...content } = JSON.parse(text);
    return format === FORMAT_VERSION
      ? { key, status: 'valid', content: decodeContent(content) }
      : { key, status: 'damaged' };
  } catch {
    return { key, status: 'damaged' };
  }
}

export async function writeEntry(storage, key, content) {
  await storage.setItem(key, JSON.stringify({ format: FORMAT_VERSION, ...content }));
}
