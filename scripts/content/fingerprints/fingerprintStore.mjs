// content/fingerprints/<scope>.json maps each fingerprint's key to its hash.

import { existsSync } from 'node:fs';
import path from 'node:path';

import { groupBy } from '../collections.mjs';
import { createFault, createLineFault } from '../faults.mjs';
import { readTextFile, writeFileIfChanged } from '../files.mjs';
import { listFingerprints } from './listFingerprints.mjs';

const RULE = 'fingerprint';

/** A file that is missing or is not JSON (after a merge conflict) records nothing. */
function readRecordedHashes(filePath) {
  const text = existsSync(filePath) ? readTextFile(filePath) : '{}';
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

function loadScopes(contentDirectory, items) {
  return [...groupBy(items, (item) => item.scope)].map(([scope, scopeItems]) => {
    const filePath = path.join(contentDirectory, 'fingerprints', `${scope}.json`);
    const recordedHashes = readRecordedHashes(filePath);
    return { filePath, recordedHashes, fingerprints: scopeItems.flatMap(listFingerprints) };
  });
}

function createMismatchFault({ item, key, isEntry }, recordedHashes) {
  const subject = isEntry
    ? `the entry of "${item.id}" (headword, gender, forms, pronunciation)`
    : `the Romansh of ${item.kind} "${item.id}"`;
  const state = key in recordedHashes ? 'changed after the last check' : 'has not been checked';
  const remedy = `run npm run content:check${isEntry ? ' with the dictionary reference' : ''}`;
  return createFault(item, [], { rule: RULE, cause: `${subject} ${state}; ${remedy}` });
}

function listMismatchFaults(fingerprints, recordedHashes) {
  return fingerprints
    .filter(({ key, hash }) => recordedHashes[key] !== hash)
    .map((fingerprint) => createMismatchFault(fingerprint, recordedHashes));
}

// Removing a word can unresolve sentences whose own fingerprints still match.
function listRemovalFaults({ filePath, recordedHashes, fingerprints }) {
  const currentKeys = new Set(fingerprints.map(({ key }) => key));
  return Object.keys(recordedHashes)
    .filter((key) => !currentKeys.has(key))
    .map((key) => {
      const cause = `"${key}" was removed after the last check; run npm run content:check`;
      return createLineFault(filePath, 1, { rule: RULE, cause });
    });
}

/** Returns a fault for each fingerprint of `content` that is missing, stale or left over. */
export function verifyFingerprints(content) {
  return loadScopes(content.directory, content.items).flatMap((scope) => [
    ...listMismatchFaults(scope.fingerprints, scope.recordedHashes),
    ...listRemovalFaults(scope),
  ]);
}

/**
 * Records the fingerprints of `items`, which are whole scopes that passed the check. Unless
 * `areEntriesChecked`, dictionary entries keep their recorded hashes, and those that differ are
 * returned in `faults`. Returns `{ writtenPaths, faults }`.
 */
export function recordFingerprints(contentDirectory, items, { areEntriesChecked }) {
  const isUnchecked = (fingerprint) => fingerprint.isEntry && !areEntriesChecked;
  const writtenPaths = [];
  const faults = [];
  for (const { filePath, recordedHashes, fingerprints } of loadScopes(contentDirectory, items)) {
    const entries = fingerprints.map((fingerprint) => [
      fingerprint.key,
      isUnchecked(fingerprint) ? recordedHashes[fingerprint.key] : fingerprint.hash,
    ]);
    if (writeFileIfChanged(filePath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`)) {
      writtenPaths.push(filePath);
    }
    faults.push(...listMismatchFaults(fingerprints.filter(isUnchecked), recordedHashes));
  }
  return { writtenPaths, faults };
}
