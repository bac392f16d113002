import { formatPath } from './files.mjs';

const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Creates a fault at `keyPath`, relative to `item`. `text` is the Romansh form at fault; only a
 * fault that has one can be listed in exceptions.yaml. The line is resolved on demand, because
 * that parses the file.
 */
export function createFault(item, keyPath, { rule, cause, text }) {
  return {
    source: item.source,
    keyPath: [...(item.keyPath ?? []), ...keyPath],
    scope: item.scope,
    itemId: item.id,
    rule,
    cause,
    text,
  };
}

/** Creates a fault whose `line` is already known. */
export function createLineFault(filePath, line, { rule, cause }) {
  return { source: { filePath, getLine: () => line }, keyPath: [], rule, cause };
}

/** Returns a fault at the first line of `text` that did not decode as UTF-8, or null. */
export function findEncodingFault(filePath, text) {
  if (!text.includes(REPLACEMENT_CHARACTER)) {
    return null;
  }
  const line = text.split(REPLACEMENT_CHARACTER)[0].split('\n').length;
  return createLineFault(filePath, line, { rule: 'file', cause: 'the file is not UTF-8' });
}

/** Returns one `FILE:LINE: cause [rule]` string for each distinct fault, in file and line order. */
export function formatFaults(faults) {
  const lines = faults
    .map(({ source, keyPath, cause, rule }) => ({
      file: formatPath(source.filePath),
      line: source.getLine(keyPath),
      message: `${cause} [${rule}]`,
    }))
    .sort((first, second) => first.file.localeCompare(second.file) || first.line - second.line)
    .map(({ file, line, message }) => `${file}:${line}: ${message}`);
  return [...new Set(lines)];
}

/** Names `item` and its file, for a fault that involves a second item. */
export function describeItem(item) {
  return `"${item.id}" (${formatPath(item.source.filePath)})`;
}
