import { createRequire } from 'node:module';

import { Language, Parser } from 'web-tree-sitter';

const require = createRequire(import.meta.url);

await Parser.init();
const parser = new Parser();
parser.setLanguage(
  await Language.load(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm')),
);

/** Returns the 1-based line of the first syntax error in the Swift `source`, or null. */
export function findSwiftErrorLine(source) {
  const { rootNode } = parser.parse(source);
  return rootNode.hasError ? findInnermostError(rootNode).startPosition.row + 1 : null;
}

function findInnermostError(node) {
  const child = node.children.find((candidate) => candidate.hasError);
  return child ? findInnermostError(child) : node;
}
