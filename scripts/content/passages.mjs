// A passage is one piece of Romansh within an item: { type, text, keyPath, idiom }.
// `type` is 'form', 'sentence' (a word's sentence or a dialogue line), 'example' or 'markup'.

import { isAffix, normalizeText, splitMarkup, splitWords } from '../../src/course/text.js';
import { listWordForms } from '../../src/course/wordForms.js';
import { memoize, visitStrings } from './collections.mjs';
import { COURSE_IDIOM } from './syllabus.mjs';

const WRITTEN_WORD_PATTERN = /-?\p{L}[\p{L}\p{M}'-]*/gu;

export function createPassage(type, text, keyPath, idiom = COURSE_IDIOM) {
  return { type, text, keyPath, idiom };
}

function listEntryPassages(type, value, listKey) {
  return (value[listKey] ?? []).map(({ rm }, index) =>
    createPassage(type, rm, [listKey, index, 'rm']),
  );
}

function listFormPassages({ text, slot, index, parts }) {
  switch (slot) {
    case 'phrase':
      return [];
    case 'headword':
    case 'plural':
      return [createPassage('form', text, [slot])];
    case 'fused':
      return [text, ...parts].map((part) => createPassage('form', part, ['forms', slot, text]));
    default:
      return [createPassage('form', text, ['forms', slot, index])];
  }
}

function listTablePassages({ header, rows }) {
  const listCells = (cells, rowPath) =>
    cells.flatMap((cell, index) =>
      typeof cell === 'string' ? createPassage('example', cell, ['table', ...rowPath, index]) : [],
    );
  return [
    ...listCells(header, ['header']),
    ...rows.flatMap((row, index) => listCells(row, ['rows', index])),
  ];
}

function listFieldPassages({ kind, value }) {
  switch (kind) {
    case 'word':
      return [
        ...listWordForms(value).flatMap(listFormPassages),
        createPassage('sentence', value.sentence, ['sentence']),
        ...listEntryPassages('example', value, 'phrases'),
      ];
    case 'note':
      return [
        ...(value.table ? listTablePassages(value.table) : []),
        ...listEntryPassages('example', value, 'examples'),
      ];
    case 'dialogue':
      return listEntryPassages('sentence', value, 'lines');
    case 'idiomRow':
      return Object.entries(value.forms).map(([idiom, text]) =>
        createPassage('example', text, ['forms', idiom], idiom),
      );
    case 'root':
      return [createPassage('example', value.rm, ['rm'])];
    case 'sound':
      return value.examples.map((text, index) =>
        createPassage('example', text, ['examples', index]),
      );
    default:
      return [];
  }
}

export function hasBalancedMarkup(text) {
  return text.split('*').length % 2 === 1;
}

function listMarkupPassages({ value }) {
  const passages = [];
  visitShippedStrings(value, (text, keyPath) => {
    if (text.includes('*') && hasBalancedMarkup(text)) {
      const spans = splitMarkup(text).filter((span) => span.isRomansh);
      passages.push(...spans.map((span) => createPassage('markup', span.text, keyPath)));
    }
  });
  return passages;
}

/** Calls `visit(text, keyPath)` for every string of an item's `value` that the app shows. */
export function visitShippedStrings(value, visit) {
  visitStrings({ ...value, evidence: undefined }, visit);
}

/** Lists all the Romansh in `item`. Memoized, since most checks need it. */
export const listPassages = memoize((item) =>
  [...listFieldPassages(item), ...listMarkupPassages(item)].filter(({ text }) => text !== ''),
);

/** Lists the words of `text` as written, without affixes: "L'aua" is one written word. */
export function listWrittenWords(text) {
  return (text.match(WRITTEN_WORD_PATTERN) ?? []).filter((word) => !isAffix(word));
}

function splitWrittenWord(word) {
  if (!/['-]/.test(word)) {
    return [word];
  }
  return splitWords(word).map(({ text, end }) => (word[end] === "'" ? `${text}'` : text));
}

/** Lists the tokens of `text`, without affixes. A cited elided form ("ch'") is one token. */
export const listTokens = memoize((text) => listWrittenWords(text).flatMap(splitWrittenWord));

/** Lists the tokens of `text` as case-insensitive lookup keys. */
export function listTokenKeys(text) {
  return listTokens(normalizeText(text));
}

/** Returns whether `text` contains the tokens of `phrase` consecutively, ignoring case. */
export function containsPhrase(text, phrase) {
  return ` ${listTokenKeys(text).join(' ')} `.includes(` ${listTokenKeys(phrase).join(' ')} `);
}
